"""Bulk reads and writes of records. Each function runs a fixed number of queries."""

from collections.abc import Collection
from typing import Any

from django.db.models import Q, QuerySet

from accounts.models import User
from core.lookups import IsAnyOf
from sync.models import Tombstone
from sync.record_types import RECORD_TYPES, RECORD_TYPES_BY_KEY, Record, RecordType


def get_records_by_id(
    *, user: User, record_type: RecordType, ids: Collection[str]
) -> dict[str, Record]:
    rows = [*filter_live_rows(user, record_type, ids), *filter_tombstones(user, record_type, ids)]
    records = (Record(record_type, row) for row in rows)
    return {record.id: record for record in records}


def get_records_by_revision(*, user: User, after: int, through: int, limit: int) -> list[Record]:
    """Returns the first `limit` records with `after < revision <= through`, in revision order."""
    in_range = Q(user=user, revision__gt=after, revision__lte=through)
    records = [
        Record(record_type, row)
        for record_type in RECORD_TYPES
        for row in record_type.model.objects.filter(in_range).order_by("revision")[:limit]
    ]
    records += [
        Record(RECORD_TYPES_BY_KEY[row.record_type], row)
        for row in Tombstone.objects.filter(in_range).order_by("revision")[:limit]
    ]
    return sorted(records, key=lambda record: record.row.revision)[:limit]


def save_records(*, user: User, record_type: RecordType, records: Collection[Record]) -> None:
    """Stores `records`, which have distinct ids, in place of their previous versions."""
    live_records = [record for record in records if not record.is_deleted]
    if live_records:
        filter_tombstones(user, record_type, [record.id for record in live_records]).delete()
        upsert_rows(record_type.model, live_records, {"user_id", record_type.id_attribute})

    deleted_records = [record for record in records if record.is_deleted]
    if deleted_records:
        filter_live_rows(user, record_type, [record.id for record in deleted_records]).delete()
        upsert_rows(Tombstone, deleted_records, {"user_id", "record_type", "record_id"})


def upsert_rows(model: type[Any], records: list[Record], unique_fields: set[str]) -> None:
    model.objects.bulk_create(
        [record.row for record in records],
        update_conflicts=True,
        unique_fields=sorted(unique_fields),
        update_fields=[
            field.attname
            for field in model._meta.concrete_fields
            if not field.primary_key and field.attname not in unique_fields
        ],
    )


def filter_live_rows(user: User, record_type: RecordType, ids: Collection[str]) -> QuerySet[Any]:
    rows: QuerySet[Any] = record_type.model.objects.filter(user=user)
    return rows.filter(IsAnyOf(record_type.id_attribute, ids))


def filter_tombstones(
    user: User, record_type: RecordType, ids: Collection[str]
) -> QuerySet[Tombstone]:
    return Tombstone.objects.filter(
        IsAnyOf("record_id", ids), user=user, record_type=record_type.key
    )
