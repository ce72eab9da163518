import uuid
from dataclasses import dataclass
from typing import Any

from django.db import transaction

from accounts.locks import lock_user
from accounts.models import User
from core.events import publish_user_event
from sync.models import SyncState
from sync.record_types import Record, RecordType
from sync.storage import get_records_by_id, get_records_by_revision, save_records
from sync.validation import RejectedRecord, parse_records

PAGE_SIZE = 500


@dataclass(frozen=True)
class SyncResult:
    cursor: int
    sync_epoch: str
    has_more: bool
    changes: list[Record]
    rejected_records: list[RejectedRecord]


def sync_records(
    *, user: User, cursor: int, changes: dict[RecordType, list[Any]], sync_epoch: str | None = None
) -> SyncResult:
    """Stores the valid `changes` that win, and returns the page of records after `cursor`."""
    incoming_records: dict[RecordType, list[Record]] = {}
    rejected_records: list[RejectedRecord] = []
    for record_type, items in changes.items():
        records, invalid_records = parse_records(user=user, record_type=record_type, items=items)
        rejected_records += invalid_records
        if records:
            incoming_records[record_type] = records

    state, _ = SyncState.objects.get_or_create(user=user)
    # Either condition means that the cursor was issued before a backup was restored.
    if (sync_epoch and sync_epoch != str(state.epoch)) or cursor > state.revision:
        cursor = 0

    revision = state.revision
    conflict_winners: list[Record] = []
    if incoming_records:
        revision, conflict_winners = write_records(user=user, incoming_records=incoming_records)

    page, has_more = read_page(user=user, cursor=cursor, revision=revision)
    records_by_key = {(record.record_type, record.id): record for record in conflict_winners + page}
    return SyncResult(
        cursor=page[-1].row.revision if has_more else revision,
        sync_epoch=str(state.epoch),
        has_more=has_more,
        changes=list(records_by_key.values()),
        rejected_records=rejected_records,
    )


@transaction.atomic
def write_records(
    *, user: User, incoming_records: dict[RecordType, list[Record]]
) -> tuple[int, list[Record]]:
    """Applies last write wins.

    Returns the user's revision afterwards, and the stored version of each record that lost.
    """
    # The lock makes revisions commit in order, so a cursor never passes an uncommitted row.
    lock_user(user)
    state = SyncState.objects.get(user=user)
    previous_revision = state.revision
    conflict_winners = []

    for record_type, records in incoming_records.items():
        latest_by_id = get_records_by_id(
            user=user, record_type=record_type, ids={record.id for record in records}
        )
        accepted_by_id, losing_ids = {}, []
        for record in records:
            latest = latest_by_id.get(record.id)
            if latest is None or record.row.updated_at > latest.row.updated_at:
                state.revision += 1
                record.row.revision = state.revision
                latest_by_id[record.id] = accepted_by_id[record.id] = record
            else:
                losing_ids.append(record.id)
        save_records(user=user, record_type=record_type, records=accepted_by_id.values())
        conflict_winners += [latest_by_id[record_id] for record_id in losing_ids]

    if state.revision > previous_revision:
        state.save(update_fields=["revision"])
        publish_user_event(user.id, {"type": "dataChanged", "cursor": state.revision})
    return state.revision, conflict_winners


def read_page(*, user: User, cursor: int, revision: int) -> tuple[list[Record], bool]:
    """Returns the next records after `cursor`, and whether more follow up to `revision`.

    The tables are read one after another. A write that commits in between has a revision above
    `revision`, so the next request returns it.
    """
    if cursor == revision:
        return [], False
    records = get_records_by_revision(
        user=user, after=cursor, through=revision, limit=PAGE_SIZE + 1
    )
    return records[:PAGE_SIZE], len(records) > PAGE_SIZE


def rotate_sync_epoch() -> str:
    """Gives every user a new epoch, which makes each device upload and download all records."""
    epoch = uuid.uuid4()
    SyncState.objects.update(epoch=epoch)
    return str(epoch)
