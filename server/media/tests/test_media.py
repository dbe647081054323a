import shutil

import pytest
from pytest_django import Settings

from media.models import MediaFile
from testing.device import Device
from testing.factories import PDF_CONTENT, build_image, build_record
from testing.transport import get_error

JPEG_CONTENT = build_image("JPEG")
PNG_CONTENT = build_image("PNG")


def find_missing_ids(device: Device, media_ids: list[str]) -> list[str]:
    response = device.send_request("POST", "/media/missing", json={"mediaIds": media_ids})
    return list(response.json()["mediaIds"])


@pytest.mark.parametrize(
    ("media_id", "content", "expected_type"),
    [
        ("m.jpg", JPEG_CONTENT, "image/jpeg"),
        ("m.png", PNG_CONTENT, "image/png"),
        ("m.pdf", PDF_CONTENT, "application/pdf"),
    ],
    ids=["jpg", "png", "pdf"],
)
def test_returns_an_upload_unchanged(
    device: Device, media_id: str, content: bytes, expected_type: str
) -> None:
    assert device.put_media(media_id, content).status_code == 201

    response = device.pair_device("tablet").get_media(media_id)

    assert (response.content, response.headers["Content-Type"]) == (content, expected_type)


@pytest.mark.parametrize(
    ("media_id", "content"),
    [
        pytest.param("m.jpg", b"", id="empty"),
        pytest.param("m.jpg", PNG_CONTENT, id="other image format"),
        pytest.param("m.jpg", JPEG_CONTENT[:-200], id="truncated JPEG"),
        pytest.param("m.png", PNG_CONTENT[:-200], id="truncated PNG"),
        pytest.param("m.pdf", PDF_CONTENT[:-4], id="truncated PDF"),
        pytest.param("m.pdf", b"<html>%%EOF", id="HTML"),
    ],
)
def test_refuses_content_of_another_type(device: Device, media_id: str, content: bytes) -> None:
    assert get_error(device.put_media(media_id, content)) == (400, "invalid_media")
    assert not MediaFile.objects.exists()


@pytest.mark.parametrize("media_id", ["m", "m.svg", "m.PDF", "..pdf", "m%00.pdf", "m.pdf%0A"])
def test_refuses_a_malformed_id(device: Device, media_id: str) -> None:
    assert get_error(device.put_media(media_id, PDF_CONTENT)) == (400, "invalid_request")


def test_refuses_an_upload_without_an_owner(device: Device) -> None:
    response = device.send_request("PUT", "/media/m.pdf", content=PDF_CONTENT)

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(("height", "expected_status"), [(5000, 201), (5001, 413)])
def test_limits_the_pixels_of_an_image(device: Device, height: int, expected_status: int) -> None:
    response = device.put_media("m.jpg", build_image("JPEG", size=(5000, height)))

    assert response.status_code == expected_status


def test_refuses_an_upload_over_the_storage_limit(device: Device, settings: Settings) -> None:
    settings.MAX_MEDIA_BYTES_PER_KEY = len(PDF_CONTENT)
    device.put_media("first.pdf", PDF_CONTENT).raise_for_status()

    response = device.put_media("second.pdf", PDF_CONTENT)

    assert get_error(response) == (403, "storage_limit_reached")
    assert find_missing_ids(device, ["first.pdf", "second.pdf"]) == ["second.pdf"]


def test_a_full_media_store_blocks_no_record(device: Device, settings: Settings) -> None:
    device.put_media("m.pdf", PDF_CONTENT)
    settings.MAX_MEDIA_BYTES_PER_KEY = 1

    assert device.push_records([build_record()]).status_code == 200


def test_a_repeated_upload_is_counted_once(device: Device) -> None:
    device.put_media("m.pdf", PDF_CONTENT)
    device.put_media("m.pdf", PDF_CONTENT)

    assert device.get_status()["mediaBytes"] == len(PDF_CONTENT)


def test_the_file_of_another_key_counts_as_missing(
    device: Device, other_key_device: Device
) -> None:
    other_key_device.put_media("m.pdf", PDF_CONTENT)

    assert find_missing_ids(device, ["m.pdf"]) == ["m.pdf"]


def test_isolates_equal_ids_of_two_keys(device: Device, other_key_device: Device) -> None:
    device.put_media("m.pdf", PDF_CONTENT)

    other_key_device.put_media("m.pdf", b"%PDF-other %%EOF")

    assert device.get_media("m.pdf").content == PDF_CONTENT
    assert other_key_device.get_media("m.pdf").content == b"%PDF-other %%EOF"


def test_a_file_that_storage_lost_counts_as_missing(device: Device, settings: Settings) -> None:
    device.put_media("m.pdf", PDF_CONTENT)

    shutil.rmtree(settings.MEDIA_ROOT)

    assert get_error(device.get_media("m.pdf")) == (404, "not_found")
    assert find_missing_ids(device, ["m.pdf"]) == ["m.pdf"]


def test_an_upload_replaces_a_file_that_storage_lost(device: Device, settings: Settings) -> None:
    device.put_media("m.pdf", PDF_CONTENT)
    shutil.rmtree(settings.MEDIA_ROOT)

    device.put_media("m.pdf", PDF_CONTENT)

    assert device.get_media("m.pdf").content == PDF_CONTENT
