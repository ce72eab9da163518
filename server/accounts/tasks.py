from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.core.management import call_command
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import DeletedAccount, DeviceSession, PasswordResetCode, User
from accounts.password_reset import CODE_LIFETIME_MIN, create_reset_code
from core.models import RateLimitCounter
from progress.services import delete_user_photo_files

FILE_DELETION_RETRY_PERIOD = timedelta(days=7)


# SMTPException is an OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_password_reset_code(email: str) -> None:
    """Mails a code if `email` has an account.

    The lookup happens here, so the request takes the same time for any address, and the code never
    passes through the broker.
    """
    user = User.objects.filter(email=email, is_active=True).first()
    if user is None:
        return
    context = {"code": create_reset_code(user=user), "lifetime_min": CODE_LIFETIME_MIN}
    send_mail(
        subject="Your Fernwell password reset code",
        message=render_to_string("accounts/password_reset_email.txt", context),
        from_email=None,
        recipient_list=[user.email],
    )


@shared_task
def purge_expired_records() -> None:
    now = timezone.now()
    DeviceSession.objects.filter(expires_at__lte=now).delete()
    PasswordResetCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(window_ends_at__lte=now).delete()
    call_command("clearsessions")
    recent_deletions = DeletedAccount.objects.filter(
        deleted_at__gt=now - FILE_DELETION_RETRY_PERIOD
    )
    for user_id in recent_deletions.values_list("id", flat=True):
        delete_user_photo_files(user_id=user_id)
