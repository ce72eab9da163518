from rest_framework import status

from accounts.models import User
from billing.models import Entitlement
from core.errors import ApiError


def get_entitlement(user: User) -> Entitlement:
    """Returns the stored entitlement, or an unsaved one with the status `none`."""
    entitlement = Entitlement.objects.filter(user=user).first()
    return entitlement or Entitlement(user_id=user.id, updated_at=user.created_at)


def require_entitlement(user: User) -> Entitlement:
    """Raises 403 `entitlement_required` unless the status is trial, active or grace."""
    entitlement = get_entitlement(user)
    if not entitlement.has_access:
        raise ApiError(
            code="entitlement_required",
            message="This needs a free trial or a subscription.",
            status_code=status.HTTP_403_FORBIDDEN,
        )
    return entitlement
