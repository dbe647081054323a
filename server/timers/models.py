from django.db import models

from keys.models import SyncKey


class TimerStatus(models.TextChoices):
    RUNNING = "running"
    # A device clocked out and saved the entry.
    STOPPED = "stopped"
    # A timer with an earlier start won, and no device has reported saving this one.
    SUPERSEDED = "superseded"


class EndedTimer(models.Model):
    """Keeps a replay from starting a timer again. The running timer is in SyncKey."""

    pk = models.CompositePrimaryKey("key", "timer_id")
    key = models.ForeignKey(SyncKey, models.CASCADE, related_name="ended_timers", db_index=False)
    timer_id = models.TextField(db_collation="C")
    status = models.TextField(choices=TimerStatus)
