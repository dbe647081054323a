from typing import Any

from django.core.management import BaseCommand

from media.tasks import remove_deleted_media


class Command(BaseCommand):
    help = "Removes the media of deleted keys and records. Run it daily if Celery beat does not."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Files removed: {remove_deleted_media()}")
