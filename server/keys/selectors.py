import hashlib

from core.errors import ApiError
from keys.models import SyncKey


def compute_digest(secret: str) -> str:
    # A key is random and long, so a slow or salted hash would add nothing.
    return hashlib.sha256(secret.encode()).hexdigest()


def require_not_deleted(key: SyncKey) -> SyncKey:
    if key.is_deleted:
        raise ApiError("key_deleted", "the key and its data were deleted")
    return key


def get_key(*, secret: str) -> SyncKey:
    try:
        return require_not_deleted(SyncKey.objects.get(digest=compute_digest(secret)))
    except SyncKey.DoesNotExist:
        raise ApiError("key_unknown", "the key is not registered on this server") from None
