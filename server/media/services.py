import hashlib
from contextlib import suppress

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from core.errors import ApiError
from keys.models import SyncKey
from keys.services import lock_key, reserve_media_bytes
from media.models import MediaFile
from media.selectors import find_removable_media, has_stored_file
from media.validation import verify_media
from sync.models import build_record_path


def store_media(
    *, key_id: int, media_id: str, collection: str, record_id: str, content: bytes
) -> bool:
    """Returns whether the media id is new. Repeating an upload only updates its owner."""
    verify_media(content, media_id=media_id)
    sha256 = hashlib.sha256(content).hexdigest()
    with lock_key(key_id=key_id) as key:
        media = key.media_files.filter(media_id=media_id).first()
        is_new = media is None
        if media is None:
            reserve_media_bytes(key=key, size_bytes=len(content))
            media = MediaFile(key=key, media_id=media_id, sha256=sha256, size_bytes=len(content))
        elif media.sha256 != sha256:
            raise ApiError("media_conflict", f"media {media_id} exists with other content")
        if not has_stored_file(media):
            # The digest names the directory, because a restored database reuses primary keys.
            name = f"{key.digest}/{media_id}"
            # An upload that failed before its commit may have left a partial file.
            media.file.storage.delete(name)
            media.file.save(name, ContentFile(content), save=False)
        media.owner_path = build_record_path(
            key_id=key_id, collection=collection, record_id=record_id
        )
        media.save()
    return is_new


@transaction.atomic
def remove_media_if_removable(*, key_id: int, media_pk: int) -> bool:
    # The key's lock keeps a push or an upload from restoring the file between check and removal.
    key = SyncKey.objects.select_for_update().get(pk=key_id)
    media = find_removable_media().filter(pk=media_pk).first()
    if media is None:
        return False
    media.file.delete(save=False)
    media.delete()
    key.media_bytes -= media.size_bytes
    key.save()
    return True


def remove_key_directory(*, digest: str) -> None:
    """Also removes files that have no row, as a failed commit or a restored dump leaves them."""
    with suppress(FileNotFoundError):
        _, file_names = default_storage.listdir(digest)
        for file_name in file_names:
            default_storage.delete(f"{digest}/{file_name}")
