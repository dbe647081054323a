from pathlib import Path

import pytest
from pytest_django import DjangoCaptureOnCommitCallbacks, Settings

from keys.models import SyncKey
from media.models import MediaFile
from sync.models import Push, Record
from testing.device import Device
from testing.factories import PDF_CONTENT, build_record, build_timer
from testing.transport import get_error
from timers.models import EndedTimer


def store_everything(device: Device) -> None:
    device.push_records([build_record()]).raise_for_status()
    device.put_timer(build_timer("t2"), stopped_ids=["t1"]).raise_for_status()
    device.put_media("m.pdf", PDF_CONTENT).raise_for_status()


def test_reports_the_usage_of_this_key_only(device: Device, other_key_device: Device) -> None:
    store_everything(other_key_device)
    device.put_media("m.pdf", PDF_CONTENT)

    assert device.get_status() == {
        "deviceCount": 0,
        "recordCount": 0,
        "recordBytes": 0,
        "maxRecordBytes": 536_870_912,
        "mediaBytes": 15,
        "maxMediaBytes": 4_294_967_296,
    }


def test_deletion_leaves_only_the_hash(
    device: Device,
    settings: Settings,
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
) -> None:
    store_everything(device)

    with django_capture_on_commit_callbacks(execute=True):
        response = device.delete_key()

    assert response.status_code == 204
    assert [model.objects.count() for model in (Record, Push, EndedTimer, MediaFile)] == [0] * 4
    assert list(Path(settings.MEDIA_ROOT).rglob("*.pdf")) == []
    key = SyncKey.objects.get()
    assert (key.device_ids, key.running_timer, key.media_bytes) == ([], "null", 0)


def test_deletion_removes_a_file_that_has_no_row(
    device: Device,
    settings: Settings,
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
) -> None:
    store_everything(device)
    MediaFile.objects.all().delete()

    with django_capture_on_commit_callbacks(execute=True):
        device.delete_key()

    assert list(Path(settings.MEDIA_ROOT).rglob("*.pdf")) == []


def test_deletion_keeps_the_data_of_another_key(
    device: Device,
    other_key_device: Device,
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
) -> None:
    store_everything(device)
    store_everything(other_key_device)

    with django_capture_on_commit_callbacks(execute=True):
        device.delete_key()

    page = other_key_device.request_page(since="0").json()
    assert (page["records"], page["timer"]) == ([build_record()], build_timer("t2"))
    assert other_key_device.get_media("m.pdf").content == PDF_CONTENT


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/keys/current"),
        ("DELETE", "/keys/current"),
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
        ("GET", "/sync/records/expenses/a"),
        ("PUT", "/timer"),
        ("PUT", "/media/m.pdf"),
        ("GET", "/media/m.pdf"),
        ("POST", "/media/missing"),
    ],
)
def test_endpoint_requires_a_key(device: Device, method: str, path: str) -> None:
    response = device.http.request(method, path)

    assert get_error(response) == (401, "key_required")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_the_stored_hash_is_not_a_key(device: Device) -> None:
    device.key = SyncKey.objects.get().digest

    assert get_error(device.request_page()) == (401, "key_unknown")
