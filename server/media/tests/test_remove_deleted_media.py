from datetime import timedelta
from pathlib import Path

import pytest
from django.core.management import call_command
from django.db.models import BigIntegerField, F, Value
from pytest_django import Settings

from media.models import MediaFile
from sync.models import Record
from testing.device import Device
from testing.factories import PDF_CONTENT, build_clock, build_record

DAY_MILLISECONDS = 86_400_000
TOMBSTONE = build_record(deletedAt=build_clock(2))


@pytest.fixture(autouse=True)
def upload_media(device: Device) -> None:
    device.put_media("m.pdf", PDF_CONTENT).raise_for_status()


def age_rows(*, days: int) -> None:
    age_milliseconds = Value(days * DAY_MILLISECONDS, output_field=BigIntegerField())
    Record.objects.update(deleted_since=F("deleted_since") - age_milliseconds)
    MediaFile.objects.update(uploaded_at=F("uploaded_at") - timedelta(days=days))


def remove_and_get_status(device: Device) -> int:
    call_command("remove_deleted_media")
    return device.get_media("m.pdf").status_code


def test_removes_the_file_of_a_record_deleted_31_days_ago(
    device: Device, settings: Settings
) -> None:
    device.push_records([build_record("b"), TOMBSTONE])
    age_rows(days=31)

    assert remove_and_get_status(device) == 404
    assert list(Path(settings.MEDIA_ROOT).rglob("*.pdf")) == []
    assert device.get_status()["mediaBytes"] == 0


def test_keeps_an_old_file_of_a_record_deleted_29_days_ago(device: Device) -> None:
    age_rows(days=365)
    device.push_records([TOMBSTONE])
    age_rows(days=29)

    assert remove_and_get_status(device) == 200


def test_keeps_the_file_after_an_undo(device: Device) -> None:
    device.push_records([TOMBSTONE])
    device.push_records([TOMBSTONE | {"updatedAt": build_clock(3)}])
    age_rows(days=31)

    assert remove_and_get_status(device) == 200


def test_keeps_a_file_whose_record_has_not_arrived(device: Device) -> None:
    age_rows(days=31)

    assert remove_and_get_status(device) == 200


def test_keeps_a_file_that_was_uploaded_again(device: Device) -> None:
    device.push_records([TOMBSTONE])
    age_rows(days=31)
    device.put_media("m.pdf", PDF_CONTENT)

    assert remove_and_get_status(device) == 200


def test_ignores_the_tombstone_of_another_key(device: Device, other_key_device: Device) -> None:
    other_key_device.push_records([TOMBSTONE])
    age_rows(days=31)

    assert remove_and_get_status(device) == 200
