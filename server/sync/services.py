import uuid
from dataclasses import dataclass, field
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


@dataclass
class WriteResult:
    state: SyncState
    previous_revision: int
    accepted_records: list[Record] = field(default_factory=list)
    # The stored version of each incoming record that lost.
    conflict_winners: list[Record] = field(default_factory=list)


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

    write = write_records(user=user, incoming_records=incoming_records)
    revision, epoch = write.state.revision, str(write.state.epoch)
    # Either condition means that the cursor was issued before a backup was restored.
    if (sync_epoch and sync_epoch != epoch) or cursor > write.previous_revision:
        cursor = 0

    if cursor == write.previous_revision:
        # The device was up to date, so the only records after `cursor` are the ones it just sent.
        page, has_more = write.accepted_records, False
    else:
        page, has_more = read_page(user=user, cursor=cursor, revision=revision)

    records_by_id = {(item.record_type, item.id): item for item in write.conflict_winners + page}
    return SyncResult(
        cursor=page[-1].row.revision if has_more else revision,
        sync_epoch=epoch,
        has_more=has_more,
        changes=list(records_by_id.values()),
        rejected_records=rejected_records,
    )


def write_records(*, user: User, incoming_records: dict[RecordType, list[Record]]) -> WriteResult:
    if not incoming_records:
        return start_write(user)

    with transaction.atomic():
        # The lock makes revisions commit in order, so a cursor never passes an uncommitted row.
        lock_user(user)
        write = start_write(user)
        for record_type, records in incoming_records.items():
            apply_last_write_wins(user=user, record_type=record_type, records=records, write=write)
        if write.accepted_records:
            write.state.save(update_fields=["revision"])
            publish_user_event(user.id, {"type": "dataChanged", "cursor": write.state.revision})
    return write


def start_write(user: User) -> WriteResult:
    state, _ = SyncState.objects.get_or_create(user=user)
    return WriteResult(state=state, previous_revision=state.revision)


def apply_last_write_wins(
    *, user: User, record_type: RecordType, records: list[Record], write: WriteResult
) -> None:
    """Stores each record that is later than its stored version, and adds the outcome to `write`."""
    latest_by_id = get_records_by_id(
        user=user, record_type=record_type, ids={record.id for record in records}
    )
    accepted_by_id, losing_ids = {}, []
    for record in records:
        latest = latest_by_id.get(record.id)
        if latest is None or record.row.updated_at > latest.row.updated_at:
            write.state.revision += 1
            record.row.revision = write.state.revision
            latest_by_id[record.id] = accepted_by_id[record.id] = record
        else:
            losing_ids.append(record.id)

    save_records(user=user, record_type=record_type, records=accepted_by_id.values())
    write.accepted_records += accepted_by_id.values()
    write.conflict_winners += [latest_by_id[record_id] for record_id in losing_ids]


def read_page(*, user: User, cursor: int, revision: int) -> tuple[list[Record], bool]:
    """Returns the next records after `cursor`, and whether more follow up to `revision`.

    The tables are read one after another. A write that commits in between has a revision above
    `revision`, so the next request returns it.
    """
    records = get_records_by_revision(
        user=user, after=cursor, through=revision, limit=PAGE_SIZE + 1
    )
    return records[:PAGE_SIZE], len(records) > PAGE_SIZE


def rotate_sync_epoch() -> str:
    """Gives every user a new epoch, which makes each device upload and download all records."""
    epoch = uuid.uuid4()
    SyncState.objects.update(epoch=epoch)
    return str(epoch)
