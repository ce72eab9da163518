import shutil
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import transaction
from psycopg import errors, sql

from accounts.models import User
from devserver.connections import check_redis_connection, connect_to_maintenance_database
from devserver.seed import seed_sample_data


class Command(BaseCommand):
    help = "Creates the database if it is missing, migrates it, and seeds it if it has no user."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="Drop the database and its stored files first."
        )

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        database_name = str(settings.DATABASES["default"]["NAME"])
        check_redis_connection()
        if reset:
            drop_database(database_name)
            for directory_name in ["public", "private", "mail"]:
                shutil.rmtree(settings.STORAGE_ROOT / directory_name, ignore_errors=True)
        create_missing_database(database_name)
        call_command("migrate", verbosity=0)
        if not User.objects.exists():
            self.stdout.write("Seeding the sample catalogue and the demo accounts.")
            with transaction.atomic():
                seed_sample_data()
        self.stdout.write(f"Database {database_name} is ready.")


def drop_database(database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database() as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))


def create_missing_database(database_name: str) -> None:
    statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
    with connect_to_maintenance_database() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except errors.InsufficientPrivilege:
            raise CommandError(
                f"The role {connection.info.user} in DATABASE_URL cannot create the database "
                f"{database_name}. Grant it CREATEDB."
            ) from None
