from django.apps import AppConfig


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        from sync import schema  # noqa: F401 (defining an OpenAPI extension registers it)
