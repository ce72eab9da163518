"""Development mail: printed to the console, and stored for GET /dev/mail."""

import json
import time
from pathlib import Path
from urllib.parse import quote

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend as ConsoleEmailBackend


class EmailBackend(ConsoleEmailBackend):
    def write_message(self, message: EmailMessage) -> None:
        super().write_message(message)
        content = json.dumps({"subject": message.subject, "body": message.body})
        for address in message.to:
            mailbox_directory = get_mailbox_directory(address)
            mailbox_directory.mkdir(parents=True, exist_ok=True)
            # The API process may list the directory while the worker writes.
            partial_path = mailbox_directory / f"{time.time_ns()}.partial"
            partial_path.write_text(content)
            partial_path.rename(partial_path.with_suffix(".json"))


def read_mailbox(address: str) -> list[dict[str, str]]:
    """Returns the {subject, body} of each mail sent to `address`, newest last."""
    mail_paths = sorted(get_mailbox_directory(address).glob("*.json"))
    return [json.loads(path.read_text()) for path in mail_paths]


def get_mailbox_directory(address: str) -> Path:
    return settings.STORAGE_ROOT / "mail" / f"to-{quote(address.strip().lower(), safe='@')}"
