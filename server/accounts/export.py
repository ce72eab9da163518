"""A user's data as a streamed ZIP archive. Memory use does not grow with her row count."""

import codecs
import csv
import io
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import Any
from zipfile import ZIP_DEFLATED, ZIP_STORED

import inflection
import orjson
from django.db.models import Model
from django.template.loader import render_to_string
from zipstream import ZipStream

from accounts.models import User
from billing.models import BillingEvent, Entitlement
from comments.models import Comment, CommentReport, UserBlock
from core.files import get_private_storage
from core.serializers import to_camel_case
from core.spreadsheet_text import is_formula
from progress.models import Photo
from sync.record_types import RECORD_TYPES

QUERY_CHUNK_SIZE = 500
INTERNAL_FIELD_NAMES = {"password", "report_count", "revision"}


@dataclass(frozen=True)
class ExportTable:
    name: str
    model: type[Model]
    user_field_name: str = "user"

    def get_columns(self) -> list[str]:
        """Returns every stored field but the internal ones, so a new field is exported too."""
        columns = []
        for field in self.model._meta.concrete_fields:
            if field.name in INTERNAL_FIELD_NAMES or getattr(field, "auto_created", False):
                continue
            if field.name in {"session", "program"}:
                columns.append(f"{field.name}__title")
            columns.append(field.attname)
        return columns

    def get_headers(self) -> list[str]:
        return [to_camel_case(column.replace("__", "_")) for column in self.get_columns()]

    def iterate_chunks(self, user: User) -> Iterator[list[tuple[Any, ...]]]:
        queryset = self.model._default_manager.filter(**{self.user_field_name: user.id})
        rows = queryset.order_by("pk").values_list(*self.get_columns()).iterator(QUERY_CHUNK_SIZE)
        while chunk := list(islice(rows, QUERY_CHUNK_SIZE)):
            yield chunk


EXPORT_TABLES = [
    ExportTable("account", User, user_field_name="id"),
    ExportTable("entitlement", Entitlement),
    ExportTable("billing_events", BillingEvent),
    *(ExportTable(inflection.underscore(record.key), record.model) for record in RECORD_TYPES),
    ExportTable("photos", Photo),
    ExportTable("comments", Comment, user_field_name="author"),
    ExportTable("comment_reports", CommentReport, user_field_name="reporter"),
    ExportTable("blocked_members", UserBlock),
]


def build_export_archive(*, user: User) -> Iterator[bytes]:
    archive = ZipStream(compress_type=ZIP_DEFLATED)
    archive.add(render_to_string("accounts/export_readme.txt"), "README.txt")
    for table in EXPORT_TABLES:
        archive.add(generate_csv(table, user), f"spreadsheets/{table.name}.csv")
        archive.add(generate_json(table, user), f"json/{table.name}.json")
    yield from archive.all_files()

    storage = get_private_storage()
    for photo in Photo.objects.filter(user=user).order_by("date").iterator(QUERY_CHUNK_SIZE):
        try:
            with storage.open(photo.get_file_name()) as file:
                content = file.read()
        except FileNotFoundError:
            # She deleted the photo while the archive was streaming.
            continue
        file_name = f"photos/{photo.date}-{photo.pose}-{photo.record_id}.jpg"
        archive.add(content, file_name, compress_type=ZIP_STORED)
        yield from archive.all_files()
    yield from archive.footer()


def generate_json(table: ExportTable, user: User) -> Iterator[bytes]:
    headers = table.get_headers()
    yield b"["
    for index, rows in enumerate(table.iterate_chunks(user)):
        records = (
            orjson.dumps(dict(zip(headers, row, strict=True)), option=orjson.OPT_UTC_Z)
            for row in rows
        )
        yield (b",\n" if index else b"\n") + b",\n".join(records)
    yield b"\n]\n"


def generate_csv(table: ExportTable, user: User) -> Iterator[bytes]:
    # The byte order mark makes Excel read the file as UTF-8.
    yield codecs.BOM_UTF8 + encode_csv([table.get_headers()])
    yield from map(encode_csv, table.iterate_chunks(user))


def encode_csv(rows: Iterable[Iterable[object]]) -> bytes:
    output = io.StringIO()
    # Quoting every cell keeps text in one cell where the list separator is a semicolon.
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(map(format_cell, row) for row in rows)
    return output.getvalue().encode()


def format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return f"{value:%Y-%m-%d %H:%M:%S}"
    if isinstance(value, str) and is_formula(value):
        return f"'{value}"
    return value
