from typing import Any

import uvicorn
from django.core.management import BaseCommand, CommandParser

from devserver.connections import check_postgres_connection
from devserver.settings import REPOSITORY_ROOT


class Command(BaseCommand):
    help = "Serves HTTP and WebSocket with uvicorn."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--reload", action="store_true", help="Restart on a source change.")

    def handle(self, *args: Any, host: str, port: int, reload: bool, **options: Any) -> None:
        check_postgres_connection()
        source_directories = [str(REPOSITORY_ROOT / "server"), str(REPOSITORY_ROOT / "dev/server")]
        uvicorn.run(
            "config.asgi:application",
            host=host,
            port=port,
            reload=reload,
            reload_dirs=source_directories if reload else None,
            lifespan="off",
            access_log=False,
            # Longer than clients keep an idle connection, so that none is closed under a request.
            timeout_keep_alive=120,
            timeout_graceful_shutdown=2,
        )
