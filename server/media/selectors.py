from django.conf import settings
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from core.errors import ApiError
from keys.models import SyncKey
from media.models import MediaFile
from sync.models import Record


def read_media(*, key: SyncKey, media_id: str) -> bytes:
    try:
        with key.media_files.get(media_id=media_id).file.open() as file:
            content: bytes = file.read()
    except (MediaFile.DoesNotExist, FileNotFoundError):
        raise ApiError("not_found", f"media {media_id} is not stored under this key") from None
    return content


def find_missing_media_ids(*, key: SyncKey, media_ids: list[str]) -> list[str]:
    # A restored dump can list a file that has since been removed from storage.
    stored_ids = {
        media.media_id
        for media in key.media_files.filter(media_id__in=media_ids)
        if has_stored_file(media)
    }
    return [media_id for media_id in media_ids if media_id not in stored_ids]


def has_stored_file(media: MediaFile) -> bool:
    return bool(media.file.name and media.file.storage.exists(media.file.name))


def find_removable_media() -> QuerySet[MediaFile]:
    """Returns the media of deleted keys, and of records deleted before the retention period."""
    cutoff = timezone.now() - settings.DELETED_MEDIA_RETENTION
    expired_owners = Record.objects.filter(
        path=OuterRef("owner_path"), deleted_since__lt=int(cutoff.timestamp() * 1000)
    )
    # A recent upload is kept, because the push that restores its owner may follow it.
    return MediaFile.objects.filter(
        Q(key__is_deleted=True) | Q(Exists(expired_owners), uploaded_at__lt=cutoff)
    )
