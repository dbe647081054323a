from django.db import models

from keys.models import SyncKey


class Record(models.Model):
    pk = models.CompositePrimaryKey("key", "record_id", "collection")
    key = models.ForeignKey(SyncKey, models.CASCADE, related_name="records", db_index=False)
    record_id = models.TextField(db_collation="C")
    collection = models.TextField(db_collation="C")
    # The position of the latest change in the key's sequence, and the device that made it.
    sequence = models.BigIntegerField()
    device_id = models.TextField()
    # The envelope as JSON text. A pull copies it unparsed, and jsonb would refuse NUL.
    document = models.TextField()
    size_bytes = models.IntegerField()
    # Server time, so that a device with a slow clock cannot shorten the retention of media.
    deleted_since = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["key", "sequence"], name="record_key_sequence")]


class Push(models.Model):
    """A push that changed records. Its token covers every sequence since the previous push."""

    pk = models.CompositePrimaryKey("key", "last_sequence")
    key = models.ForeignKey(SyncKey, models.CASCADE, related_name="pushes", db_index=False)
    last_sequence = models.BigIntegerField()
    token = models.CharField(max_length=16)
