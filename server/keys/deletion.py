from django.db import transaction

from keys.models import NO_TIMER_DOCUMENT
from keys.services import lock_key
from media.tasks import remove_key_media
from sync.models import Record
from sync.signals import send_change_signal


def delete_key(*, key_id: int) -> None:
    """Deletes everything stored under the key. A task removes the media files."""
    with lock_key(key_id=key_id) as key:
        Record.objects.filter(key_id=key_id).delete()
        key.pushes.all().delete()
        key.ended_timers.all().delete()
        key.is_deleted = True
        key.device_ids = []
        key.running_timer = NO_TIMER_DOCUMENT
        key.sequence, key.token, key.record_bytes = 0, "", 0
        send_change_signal(key_id=key_id, device_id=None)
        # If the broker is down, the daily remove_deleted_media removes the files.
        transaction.on_commit(lambda: remove_key_media.delay(key.digest), robust=True)
