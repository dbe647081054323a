from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings
from django.db import transaction

from core.errors import ApiError
from keys.models import RegistrationLock, SyncKey
from keys.selectors import compute_digest, require_not_deleted

MAX_COUNTED_DEVICES = 100
# The approximate size of a row and its index entries, so that empty rows also use the quota.
ROW_OVERHEAD_BYTES = 200


@transaction.atomic
def register_key(*, secret: str) -> tuple[SyncKey, bool]:
    """Returns the key, and whether this call created it."""
    RegistrationLock.objects.select_for_update().get_or_create(pk=1)
    key, is_created = SyncKey.objects.get_or_create(digest=compute_digest(secret))
    if is_created and SyncKey.objects.filter(is_deleted=False).count() > settings.MAX_KEY_COUNT:
        raise ApiError(
            "key_limit_reached", f"the server holds at most {settings.MAX_KEY_COUNT} keys"
        )
    return require_not_deleted(key), is_created


@contextmanager
def lock_key(*, key_id: int) -> Iterator[SyncKey]:
    """Opens a transaction that holds the key's row lock, and saves the key at its end.

    Without the lock, a push could commit a lower sequence after a pull had passed it.
    """
    with transaction.atomic():
        key = require_not_deleted(SyncKey.objects.select_for_update().get(pk=key_id))
        yield key
        key.save()


def add_device(*, key: SyncKey, device_id: str) -> bool:
    """Returns whether device_id is new to a locked key."""
    if device_id in key.device_ids:
        return False
    key.device_ids = [*key.device_ids, device_id][-MAX_COUNTED_DEVICES:]
    return True


def reserve_record_bytes(*, key: SyncKey, document_bytes: int, new_row_count: int) -> None:
    """Adds the growth of a write to the usage of a locked key."""
    added_bytes = document_bytes + new_row_count * ROW_OVERHEAD_BYTES
    key.record_bytes += added_bytes
    if added_bytes > 0 and key.record_bytes > settings.MAX_RECORD_BYTES_PER_KEY:
        raise ApiError(
            "storage_limit_reached",
            f"a key holds at most {settings.MAX_RECORD_BYTES_PER_KEY} bytes of records",
        )


def reserve_media_bytes(*, key: SyncKey, size_bytes: int) -> None:
    """Adds a new file to the usage of a locked key."""
    key.media_bytes += size_bytes
    if key.media_bytes > settings.MAX_MEDIA_BYTES_PER_KEY:
        raise ApiError(
            "storage_limit_reached",
            f"a key holds at most {settings.MAX_MEDIA_BYTES_PER_KEY} bytes of media",
        )
