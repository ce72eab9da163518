from accounts.models import User
from accounts.tokens import TokenInvalidError


def lock_user(user: User) -> None:
    """Serializes the user's writes, and the deletion of her account, until the transaction ends."""
    if not User.objects.select_for_update(no_key=True).filter(pk=user.pk).values_list("pk"):
        raise TokenInvalidError
