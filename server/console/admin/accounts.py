"""Administrators' pages. They show credentials and access, never a member's health data."""

from datetime import datetime, time
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from django.utils import timezone

from accounts.models import Role, User, UserManager
from accounts.tokens import end_all_device_sessions
from billing.access import get_entitlement
from billing.models import Entitlement
from billing.services import grant_access
from console.admin.base import ConsoleModelAdmin
from console.permissions import can_manage_accounts
from console.templatetags.console import render_badge
from training.choices import StageName
from training.models import DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH
from training.services import create_profile_records


class AccountForm(forms.ModelForm[User]):
    grant_end_date = forms.DateField(
        label="Free access until",
        required=False,
        widget=forms.DateInput(attrs={"type": "date"}, format="%Y-%m-%d"),
        help_text="Opens every video in the app to the end of this day (UTC). Clear it to end the "
        "free access. A paid subscription is not affected.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        grant_ends_at = get_entitlement(self.instance).grant_ends_at
        if grant_ends_at and grant_ends_at > timezone.now():
            self.initial["grant_end_date"] = timezone.localdate(grant_ends_at)

    def clean_grant_end_date(self) -> datetime | None:
        end_date = self.cleaned_data["grant_end_date"]
        if end_date is None:
            return None
        if end_date < timezone.localdate():
            raise ValidationError("Choose today or a later day.")
        return timezone.make_aware(datetime.combine(end_date, time(23, 59, 59)))


class NewCoachForm(AccountForm):
    display_name = forms.CharField(
        label="Name",
        min_length=DISPLAY_NAME_MIN_LENGTH,
        max_length=DISPLAY_NAME_MAX_LENGTH,
        help_text="Shown beside this coach’s comments.",
    )
    initial_password = forms.CharField(
        label="Password",
        strip=False,
        validators=[validate_password],
        widget=forms.PasswordInput(attrs={"autocomplete": "new-password"}),
        help_text="At least 8 characters. It works in the console and in the app.",
    )

    def clean_email(self) -> str:
        return UserManager.normalize_email(self.cleaned_data["email"])


class AccountAdmin(ConsoleModelAdmin):
    form = AccountForm
    list_title = "Accounts"
    add_label = "Add a coach’s account"
    list_display = ["email", "get_role_label", "render_access", "render_state", "get_join_date"]
    list_filter = ["role", "is_active"]
    list_select_related = ["entitlement"]
    ordering = ["email"]
    search_fields = ["email"]
    search_help_text = "Email"
    show_full_result_count = False

    def has_module_permission(self, request: HttpRequest) -> bool:
        return can_manage_accounts(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        return super().get_form(
            request,
            obj,
            change,
            form=AccountForm if obj else NewCoachForm,
            help_texts={
                "role": "A coach can open this console and hide comments in the app.",
                "is_active": "An inactive account is signed out and cannot sign in.",
            },
            **kwargs,
        )

    def get_fields(self, request: HttpRequest, obj: Any = None) -> Any:
        if obj is None:
            return ["email", "display_name", "initial_password", "grant_end_date"]
        return ["render_access", "grant_end_date", "role", "is_active"]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        # An administrator cannot lock herself out.
        own_fields = ["role", "is_active"] if obj == request.user else []
        return ["render_access", *own_fields]

    @admin.display(description="Role", ordering="role")
    def get_role_label(self, user: User) -> str:
        return "Administrator" if user.is_superuser and user.is_coach else user.get_role_display()

    @admin.display(description="Access")
    def render_access(self, user: User) -> str:
        entitlement = getattr(user, "entitlement", None) or Entitlement()
        label = str(entitlement.status.label)
        if entitlement.is_trial_available:
            label = "No access yet"
        elif entitlement.has_access:
            label = f"{label} until {entitlement.access_ends_at:%d %b %Y}"
        return render_badge(entitlement.status, label)

    @admin.display(description="Sign-in", ordering="is_active")
    def render_state(self, user: User) -> str:
        return "Can sign in" if user.is_active else render_badge("failed", "Blocked")

    @admin.display(description="Joined", ordering="created_at")
    def get_join_date(self, user: User) -> str:
        return f"{user.created_at:%d %b %Y}"

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        if not change:
            obj.role = Role.COACH
            obj.set_password(form.cleaned_data["initial_password"])
        obj.is_staff = obj.is_coach
        obj.save(update_fields=["role", "is_staff", "is_active"] if change else None)
        if not change:
            display_name = form.cleaned_data["display_name"]
            create_profile_records(user=obj, stage=StageName.GENERAL, display_name=display_name)
        if not obj.is_active:
            end_all_device_sessions(user=obj)
        if "grant_end_date" in form.changed_data:
            grant_access(user=obj, ends_at=form.cleaned_data["grant_end_date"])

    def log_addition(self, request: HttpRequest, obj: Any, message: Any) -> Any:
        """Skipped for the same reason as `log_change`."""

    def log_change(self, request: HttpRequest, obj: Any, message: Any) -> Any:
        """Skipped: a log entry would keep the email after the account's deletion."""
