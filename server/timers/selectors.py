from keys.models import SyncKey
from timers.models import TimerStatus


def get_running_timer_document(*, key: SyncKey) -> str:
    """Returns JSON text: the running timer's envelope, or null."""
    documents = key.timers.filter(status=TimerStatus.RUNNING).values_list("document", flat=True)
    return next(iter(documents), "null")
