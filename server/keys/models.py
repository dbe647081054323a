from django.contrib.postgres.fields import ArrayField
from django.db import models

NO_TIMER_DOCUMENT = "null"


class SyncKey(models.Model):
    """One user's data set. Its row lock serializes every write under the key.

    The row remains after a deletion, so that a device can distinguish a deleted key from one
    that a restored dump lacks.
    """

    digest = models.CharField(max_length=64, unique=True)
    is_deleted = models.BooleanField(default=False)
    device_ids = ArrayField(models.CharField(max_length=36), default=list)
    # The checkpoint of the latest push.
    sequence = models.BigIntegerField(default=0)
    token = models.CharField(max_length=16, default="")
    # JSON: the running timer's envelope, or null. In this row, it costs a pull no query.
    running_timer = models.TextField(default=NO_TIMER_DOCUMENT)
    record_bytes = models.BigIntegerField(default=0)
    media_bytes = models.BigIntegerField(default=0)


class RegistrationLock(models.Model):
    """A single row whose lock keeps concurrent registrations within MAX_KEY_COUNT."""
