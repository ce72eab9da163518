from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.views import PasswordChangeView
from django.contrib.messages.views import SuccessMessageMixin
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.urls import reverse_lazy

from accounts.models import UserManager
from accounts.tokens import end_all_device_sessions
from core.rate_limits import (
    RateLimitedError,
    consume_rate_limit,
    get_client_address,
    reset_rate_limit,
)


class ConsoleSignInForm(AdminAuthenticationForm):
    request: HttpRequest
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "That email and password don’t match a coach’s account.",
    }

    def clean(self) -> dict[str, Any]:
        email = UserManager.normalize_email(self.cleaned_data.get("username"))
        if self.errors:
            return self.cleaned_data
        try:
            consume_rate_limit("sign_in_by_address", get_client_address(self.request))
            consume_rate_limit("console_sign_in", email)
        except RateLimitedError as error:
            raise ValidationError(str(error.detail)) from error
        cleaned_data = super().clean()
        reset_rate_limit("console_sign_in", email)
        return cleaned_data


class ConsolePasswordChangeView(SuccessMessageMixin, PasswordChangeView):  # type: ignore[type-arg]
    title = "Change your password"
    success_url = reverse_lazy("admin:index")
    success_message = "Your password is changed."

    def form_valid(self, form: Any) -> HttpResponse:
        response = super().form_valid(form)
        end_all_device_sessions(user=form.user)
        return response
