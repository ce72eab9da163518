from datetime import timedelta
from uuid import UUID

from django import forms
from django.db.models import Q
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import get_object_or_404, render
from django.utils import timezone
from django.views.decorators.http import require_http_methods, require_POST

from catalogue.choices import UploadStatus
from catalogue.ffmpeg import VideoError
from catalogue.models import Session, VideoUpload
from catalogue.uploads import receive_upload, retry_upload

READY_DISPLAY_PERIOD = timedelta(days=7)
MAX_LISTED_UPLOAD_COUNT = 200


class UploadParametersForm(forms.Form):
    name = forms.CharField(max_length=255)
    session = forms.ModelChoiceField(Session.objects.all(), required=False)


def show_uploads(request: HttpRequest) -> HttpResponse:
    """The upload page. With `?fragment`, only its list, which uploads.js polls."""
    uploads = (
        VideoUpload.objects.filter(
            Q(status__in=[UploadStatus.FAILED, UploadStatus.PROCESSING])
            | Q(status=UploadStatus.READY, created_at__gte=timezone.now() - READY_DISPLAY_PERIOD),
            session__isnull=False,
        )
        .select_related("session")
        # Alphabetical order is also the order of urgency: failed, processing, ready.
        .order_by("status", "-progress_percent", "-created_at")
    )
    if session_id := request.GET.get("session"):
        uploads = uploads.filter(session_id=session_id)
    template_name = "includes/upload_list" if "fragment" in request.GET else "uploads"
    context = {
        "title": "Upload videos",
        "uploads": uploads[:MAX_LISTED_UPLOAD_COUNT],
        "is_session_page": bool(session_id),
    }
    return render(request, f"console/{template_name}.html", context)


@require_http_methods(["PUT"])
def receive_file(request: HttpRequest) -> HttpResponse:
    """Takes the video as the raw body of a PUT.

    Django parses a POST body to find the CSRF token, before any sign-in or size check can run.
    """
    form = UploadParametersForm(request.GET)
    if not form.is_valid():
        message = "The file’s name is too long, or its session has been deleted."
        return JsonResponse({"message": message}, status=400)
    try:
        upload = receive_upload(
            stream=request,
            byte_count=int(request.META.get("CONTENT_LENGTH") or 0),
            file_name=form.cleaned_data["name"],
            session=form.cleaned_data["session"],
        )
    except VideoError as error:
        return JsonResponse({"message": str(error)}, status=400)
    return JsonResponse({"sessionId": upload.session_id}, status=201)


@require_POST
def retry_processing(request: HttpRequest, upload_id: UUID) -> HttpResponse:
    retry_upload(upload=get_object_or_404(VideoUpload, id=upload_id))
    return HttpResponse(status=204)
