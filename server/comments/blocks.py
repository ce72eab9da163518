from uuid import UUID

from rest_framework.exceptions import ValidationError

from accounts.models import User
from comments.models import UserBlock


def block_user(*, user: User, blocked_user_id: UUID) -> tuple[UserBlock, bool]:
    """Returns the block and whether it is new."""
    if blocked_user_id == user.id:
        raise ValidationError({"user_id": "You can’t block yourself."})
    if not User.objects.filter(pk=blocked_user_id).exists():
        raise ValidationError({"user_id": "We couldn’t find this member."})
    return UserBlock.objects.get_or_create(user=user, blocked_user_id=blocked_user_id)


def unblock_user(*, user: User, blocked_user_id: UUID) -> None:
    UserBlock.objects.filter(user=user, blocked_user_id=blocked_user_id).delete()
