import logging

from django.db import transaction

from accounts.models import DeletedAccount, User
from accounts.tokens import end_all_device_sessions
from comments.services import anonymize_user_comments, erase_user_comments
from progress.services import delete_user_photo_files

logger = logging.getLogger(__name__)


@transaction.atomic
def delete_account(*, user: User, delete_comments: bool = False) -> None:
    """Deletes the user with her records, tokens and photo files, and anonymizes her comments."""
    # This conflicts with accounts.locks.lock_user, so a write that is in flight finishes first.
    if not User.objects.select_for_update().filter(id=user.id).exists():
        return
    if delete_comments:
        erase_user_comments(user=user)
    else:
        anonymize_user_comments(user=user)
    end_all_device_sessions(user=user)
    DeletedAccount.objects.create(id=user.id)
    User.objects.filter(id=user.id).delete()
    # After a restore, the operator repeats the deletions that these lines record.
    transaction.on_commit(lambda: logger.info("Deleted account %s", user.id))
    # If this fails, accounts.tasks.purge_expired_records repeats it.
    transaction.on_commit(lambda: delete_user_photo_files(user_id=user.id), robust=True)
