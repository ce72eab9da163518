"""Access follows the role alone. Django's groups and per-model permissions are not used."""

from typing import Any

from django.http import HttpRequest

from accounts.models import User


def can_edit_content(request: HttpRequest) -> bool:
    user = request.user
    return isinstance(user, User) and user.is_active and user.is_staff and user.is_coach


def can_manage_accounts(request: HttpRequest) -> bool:
    return can_edit_content(request) and request.user.is_superuser


def get_console_user(request: HttpRequest) -> User:
    if not isinstance(request.user, User):
        raise TypeError("request.user is anonymous; wrap the view in ConsoleSite.admin_view.")
    return request.user


class ContentPermissionsMixin:
    """Opens a ModelAdmin or an inline to every coach."""

    def has_module_permission(self, request: HttpRequest) -> bool:
        return can_edit_content(request)

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_module_permission(request)

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_module_permission(request)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_module_permission(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_module_permission(request)
