from django.db import models

from keys.models import SyncKey


class MediaFile(models.Model):
    key = models.ForeignKey(SyncKey, models.PROTECT, related_name="media_files", db_index=False)
    media_id = models.TextField(db_collation="C")
    # The path of the owning record, which may arrive later.
    owner_path = models.TextField(db_collation="C")
    file = models.FileField(max_length=255)
    sha256 = models.CharField(max_length=64)
    size_bytes = models.IntegerField()
    uploaded_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["key", "media_id"], name="unique_media_id")]
