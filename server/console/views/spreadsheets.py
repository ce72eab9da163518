from dataclasses import asdict

from django import forms
from django.contrib import messages
from django.core import signing
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils import timezone
from django.utils.http import content_disposition_header
from django.views.decorators.http import require_POST

from console.spreadsheets.exporting import export_workbook
from console.spreadsheets.importing import ImportPlan, apply_import, plan_import
from console.spreadsheets.reading import Row, SpreadsheetError, read_spreadsheet

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
SIGNING_SALT = "console.spreadsheets"
MAX_LISTED_ROW_COUNT = 1000


class SpreadsheetForm(forms.Form):
    spreadsheet = forms.FileField(error_messages={"required": "Choose a spreadsheet first."})


def preview_import(request: HttpRequest) -> HttpResponse:
    """Shows the export and import page, and on POST what a file would change."""
    form = SpreadsheetForm(request.POST, request.FILES) if request.method == "POST" else None
    if form and form.is_valid():
        try:
            spreadsheet = read_spreadsheet(form.cleaned_data["spreadsheet"])
        except SpreadsheetError as error:
            form.add_error("spreadsheet", str(error))
        else:
            for notice in spreadsheet.notices:
                messages.warning(request, notice)
            return render_preview(request, spreadsheet.rows, plan_import(spreadsheet.rows))
    return render(request, "console/spreadsheets.html", {"title": "Spreadsheets", "form": form})


def render_preview(request: HttpRequest, rows: list[Row], plan: ImportPlan) -> HttpResponse:
    context = {
        "title": "Check before importing",
        "plan": plan,
        "errors": plan.errors[:MAX_LISTED_ROW_COUNT],
        "changes": plan.changes[:MAX_LISTED_ROW_COUNT],
        # The confirmation carries the rows back, so the server keeps nothing between the steps.
        "signed_rows": signing.dumps(
            [asdict(row) for row in rows], salt=SIGNING_SALT, compress=True
        ),
    }
    return render(request, "console/import_preview.html", context)


@require_POST
def confirm_import(request: HttpRequest) -> HttpResponse:
    try:
        row_fields = signing.loads(request.POST.get("rows", ""), salt=SIGNING_SALT)
    except signing.BadSignature:
        messages.error(request, "The preview could not be read. Please choose the file again.")
        return redirect("admin:spreadsheets")
    rows = [Row(**fields) for fields in row_fields]
    plan = apply_import(rows)
    if plan.errors:
        return render_preview(request, rows, plan)
    messages.success(request, f"Imported. Updated {plan.summary}.")
    return redirect("admin:spreadsheets")


def download_export(request: HttpRequest) -> HttpResponse:
    file_name = f"fernwell-library-{timezone.localdate()}.xlsx"
    response = HttpResponse(export_workbook(), content_type=XLSX_CONTENT_TYPE)
    response["Content-Disposition"] = content_disposition_header(True, file_name) or ""
    return response
