from celery import shared_task

from media.selectors import find_removable_media
from media.services import remove_key_directory, remove_media_if_removable


@shared_task
def remove_deleted_media() -> int:
    """Removes the media of deleted keys and records, and returns the file count."""
    return sum(
        remove_media_if_removable(key_id=key_id, media_pk=media_pk)
        for key_id, media_pk in find_removable_media().values_list("key_id", "pk")
    )


@shared_task
def remove_key_media(digest: str) -> None:
    remove_deleted_media()
    remove_key_directory(digest=digest)
