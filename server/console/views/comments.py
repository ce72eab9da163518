from typing import Any

from django import forms
from django.contrib import messages
from django.core.paginator import Paginator
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.views.decorators.http import require_POST

from comments.models import TEXT_MAX_LENGTH, Comment
from comments.services import hide_comment, post_comment, restore_comment
from console.comment_queues import get_comment_queues
from console.permissions import get_console_user
from core.errors import ApiError

PAGE_SIZE = 25


class ReplyForm(forms.Form):
    # Each rendered form has its own id, so a double click posts once.
    reply_id = forms.UUIDField()
    text = forms.CharField(error_messages={"required": "Write a reply first."})

    def clean_text(self) -> str:
        # A browser submits each line break as two characters.
        text: str = self.cleaned_data["text"].replace("\r\n", "\n")
        if len(text) > TEXT_MAX_LENGTH:
            raise forms.ValidationError(
                f"A reply can have {TEXT_MAX_LENGTH:,} characters. This one has {len(text):,}."
            )
        return text


def show_queue(
    request: HttpRequest, queue_name: str = "reported", **extra_context: Any
) -> HttpResponse:
    queues = get_comment_queues()
    if queue_name not in queues:
        raise Http404
    queue = queues[queue_name]
    page = Paginator(queue.comments, PAGE_SIZE).get_page(request.GET.get("page"))
    context = {"title": "Comments", "queues": queues.values(), "queue": queue, "page": page}
    return render(request, "console/comments.html", context | extra_context)


def redirect_to_queue(request: HttpRequest) -> HttpResponse:
    queue_name = request.POST.get("queue")
    return redirect(
        "admin:comments", queue_name if queue_name in get_comment_queues() else "reported"
    )


@require_POST
def submit_hide(request: HttpRequest, comment_id: int) -> HttpResponse:
    hide_comment(comment=get_object_or_404(Comment, pk=comment_id))
    messages.success(request, "The comment is hidden.")
    return redirect_to_queue(request)


@require_POST
def submit_restore(request: HttpRequest, comment_id: int) -> HttpResponse:
    restore_comment(comment=get_object_or_404(Comment, pk=comment_id))
    messages.success(request, "The comment is visible, and its reports are cleared.")
    return redirect_to_queue(request)


@require_POST
def submit_reply(request: HttpRequest, comment_id: int) -> HttpResponse:
    comment = get_object_or_404(Comment, pk=comment_id)
    form = ReplyForm(request.POST)
    if form.is_valid():
        try:
            post_comment(
                author=get_console_user(request),
                session_id=comment.session_id,
                text=form.cleaned_data["text"],
                public_id=form.cleaned_data["reply_id"],
            )
        except ApiError as error:
            form.add_error("text", str(error.detail))
        else:
            messages.success(request, f"Your reply is posted under “{comment.session}”.")
            return redirect("admin:comments", "unanswered")
    return show_queue(request, "unanswered", page=[comment], reply_form=form)
