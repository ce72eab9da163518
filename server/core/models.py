from django.db import models


class RateLimitCounter(models.Model):
    # A keyed hash of the limit name and the identifier: the table holds no email or IP address.
    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    window_ends_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
