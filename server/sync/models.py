from django.db import models

from keys.models import SyncKey


def build_record_path(*, key_id: int, collection: str, record_id: str) -> str:
    return f"{key_id}/{collection}/{record_id}"


class Record(models.Model):
    # One column, so that a lookup has only one usable index, also before a key has statistics.
    path = models.TextField(primary_key=True, db_collation="C")
    # Not a ForeignKey, which costs time for each pushed record. A key's row is never deleted.
    key_id = models.BigIntegerField()
    # The position of the latest change in the key's sequence, and the device that made it.
    sequence = models.BigIntegerField()
    device_id = models.TextField()
    # The envelope as JSON. A pull copies it unparsed, and jsonb would refuse NUL.
    document = models.TextField()
    # Server time in epoch milliseconds, so that a slow device clock cannot shorten media retention.
    deleted_since = models.BigIntegerField(null=True)

    class Meta:
        indexes = [models.Index(fields=["key_id", "sequence"], name="record_key_sequence")]


class Push(models.Model):
    """A push that changed records. Its token identifies the history up to last_sequence."""

    pk = models.CompositePrimaryKey("key", "token")
    key = models.ForeignKey(SyncKey, models.CASCADE, related_name="pushes", db_index=False)
    last_sequence = models.BigIntegerField()
    token = models.CharField(max_length=16)
