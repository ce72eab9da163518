"""Converts the items of a sync request to records. An invalid item affects no other."""

from dataclasses import dataclass
from typing import Any

from rest_framework.exceptions import ValidationError

from accounts.models import User
from catalogue.choices import PublicationStatus
from catalogue.models import Program, Session
from core.errors import format_field_errors
from core.lookups import IsAnyOf
from sync.models import Tombstone
from sync.record_serializers import RecordSerializer, TombstoneSerializer
from sync.record_types import Record, RecordType

# Model attribute: (the model that it references, the message for an unknown id)
CATALOGUE_REFERENCES: dict[str, tuple[Any, str]] = {
    "session_id": (Session, "We couldn’t find this session."),
    "program_id": (Program, "We couldn’t find this program."),
}


@dataclass(frozen=True)
class RejectedRecord:
    record_type: str
    id: str
    field_errors: dict[str, list[str]]


def parse_records(
    *, user: User, record_type: RecordType, items: list[Any]
) -> tuple[list[Record], list[RejectedRecord]]:
    # One instance validates every item: constructing a serializer copies all its fields.
    serializer = record_type.serializer_class(context={"user": user})
    tombstone_serializer = TombstoneSerializer()
    records, rejected_records = [], []
    for item in items:
        try:
            if isinstance(item, dict) and item.get("deletedAt") is not None:
                record = parse_tombstone(user, record_type, serializer, tombstone_serializer, item)
            else:
                record = parse_live_record(user, record_type, serializer, item)
            records.append(record)
        except ValidationError as error:
            field_errors = format_field_errors(error.detail)
            rejected_records.append(
                RejectedRecord(record_type.key, get_item_id(item), field_errors)
            )

    for attribute in CATALOGUE_REFERENCES:
        records, unknown_records = check_references(record_type, records, attribute)
        rejected_records += unknown_records
    return records, rejected_records


def parse_live_record(
    user: User, record_type: RecordType, serializer: RecordSerializer, item: Any
) -> Record:
    values = serializer.run_validation(item)
    if values.setdefault("user_id", user.id) != user.id:
        raise ValidationError({"id": "id must equal the id of the authenticated user."})
    return Record(record_type, record_type.model(**values))


def parse_tombstone(
    user: User,
    record_type: RecordType,
    serializer: RecordSerializer,
    tombstone_serializer: TombstoneSerializer,
    item: dict[str, Any],
) -> Record:
    if record_type.is_singleton:
        raise ValidationError({"deleted_at": f"Records of {record_type.key} cannot be deleted."})
    values = tombstone_serializer.run_validation(item)
    try:
        # The record's own field gives the canonical form of the id, such as a lowercase UUID.
        values["record_id"] = str(serializer.fields["id"].run_validation(item["id"]))
    except ValidationError as error:
        raise ValidationError({"id": error.detail}) from error
    return Record(record_type, Tombstone(user_id=user.id, record_type=record_type.key, **values))


def check_references(
    record_type: RecordType, records: list[Record], attribute: str
) -> tuple[list[Record], list[RejectedRecord]]:
    """Splits off, in one query, the records whose `attribute` names nothing in the catalogue."""
    model, message = CATALOGUE_REFERENCES[attribute]
    ids = {item_id for record in records if (item_id := getattr(record.row, attribute, None))}
    if not ids:
        return records, []
    # A withdrawn item stays valid, because it is part of members' history.
    known_items = model.objects.filter(IsAnyOf("pk", ids)).exclude(status=PublicationStatus.DRAFT)
    unknown_ids = ids - set(known_items.values_list("pk", flat=True))

    field_name = "id" if attribute == record_type.id_attribute else attribute
    field_errors = format_field_errors({field_name: message})
    valid_records, rejected_records = [], []
    for record in records:
        if getattr(record.row, attribute, None) in unknown_ids:
            rejected_records.append(RejectedRecord(record_type.key, record.id, field_errors))
        else:
            valid_records.append(record)
    return valid_records, rejected_records


def get_item_id(item: Any) -> str:
    """Returns the id of an invalid item, or "" if it has none that is a string."""
    item_id = item.get("id") if isinstance(item, dict) else None
    # A lone surrogate has no UTF-8 encoding.
    return item_id.encode(errors="replace").decode() if isinstance(item_id, str) else ""
