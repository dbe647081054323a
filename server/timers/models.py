from django.db import models

from keys.models import SyncKey


class TimerStatus(models.TextChoices):
    RUNNING = "running"
    # A device clocked out and saved the entry.
    STOPPED = "stopped"
    # A timer with an earlier start won, and no device has reported saving this one.
    SUPERSEDED = "superseded"


class Timer(models.Model):
    """An ended timer keeps its row, so that a replay cannot start it again."""

    pk = models.CompositePrimaryKey("key", "timer_id")
    key = models.ForeignKey(SyncKey, models.CASCADE, related_name="timers", db_index=False)
    timer_id = models.TextField(db_collation="C")
    status = models.TextField(choices=TimerStatus)
    # The envelope as JSON text while the timer runs, and empty afterwards.
    document = models.TextField(default="")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["key"], condition=models.Q(status="running"), name="one_running_timer"
            )
        ]
