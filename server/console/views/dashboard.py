from typing import Any

from django.db.models import Count

from catalogue.choices import PublicationStatus, UploadStatus
from catalogue.models import Program, Session, VideoUpload
from catalogue.publishing import get_missing_session_fields
from console.comment_queues import get_comment_queues

LIST_LENGTH = 5


def build_dashboard_context() -> dict[str, Any]:
    queues = get_comment_queues()
    sessions = Session.objects.select_related("coach").order_by("-created_at")
    drafts = sessions.filter(status=PublicationStatus.DRAFT)[:LIST_LENGTH]
    return {
        "title": "Overview",
        "session_counts": dict(Session.objects.values_list("status").annotate(Count("id"))),
        "program_count": Program.objects.filter(status=PublicationStatus.PUBLISHED).count(),
        "failed_upload_count": VideoUpload.objects.filter(
            status=UploadStatus.FAILED, session__isnull=False
        ).count(),
        "reported_count": queues["reported"].comments.count(),
        "unanswered_count": queues["unanswered"].comments.count(),
        "unanswered_comments": queues["unanswered"].comments[:LIST_LENGTH],
        "drafts": [(draft, list(get_missing_session_fields(draft).values())) for draft in drafts],
        "newest_sessions": sessions.filter(status=PublicationStatus.PUBLISHED)[:LIST_LENGTH],
    }
