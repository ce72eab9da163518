import django_stubs_ext

from config.celery import app as celery_app

# Makes Django's and DRF's generic classes subscriptable at run time, as in ModelAdmin[User].
django_stubs_ext.monkeypatch()

__all__ = ["celery_app"]
