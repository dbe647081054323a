import hashlib
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx
import pytest
from django.db import connection
from pytest_django import Settings

from keys.models import SyncKey
from testing.device import Device
from testing.processes import WAIT_TIMEOUT_SECONDS
from testing.transport import get_error

KEY = "k" * 32


def test_stores_only_the_hash_of_a_key(http: httpx.Client) -> None:
    http.post("/keys", json={"key": KEY})

    row = SyncKey.objects.values().get()
    assert row["digest"] == hashlib.sha256(KEY.encode()).hexdigest()
    assert KEY not in repr(row)


@pytest.mark.parametrize("key", ["k" * 31, "k" * 129, f"{KEY} ", f"{KEY}\n", f"{KEY}\0", None, []])
def test_refuses_a_malformed_key(http: httpx.Client, key: object) -> None:
    response = http.post("/keys", json={"key": key})

    assert get_error(response) == (400, "invalid_request")
    assert not SyncKey.objects.exists()


def test_refuses_a_key_over_the_limit(device: Device, settings: Settings) -> None:
    settings.MAX_KEY_COUNT = 1

    response = device.http.post("/keys", json={"key": KEY})

    assert get_error(response) == (403, "key_limit_reached")
    assert SyncKey.objects.count() == 1


def test_accepts_a_repeat_on_a_full_server(device: Device, settings: Settings) -> None:
    settings.MAX_KEY_COUNT = 1

    assert device.http.post("/keys", json={"key": device.key}).status_code == 200


def test_a_deleted_key_does_not_count_toward_the_limit(device: Device, settings: Settings) -> None:
    settings.MAX_KEY_COUNT = 1
    device.delete_key()

    assert device.http.post("/keys", json={"key": KEY}).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_stay_within_the_limit(
    http: httpx.Client, settings: Settings
) -> None:
    settings.MAX_KEY_COUNT = 2

    barrier = Barrier(6)

    def register_key(index: int) -> int:
        connection.ensure_connection()
        barrier.wait(WAIT_TIMEOUT_SECONDS)
        status = http.post("/keys", json={"key": f"{KEY}{index}"}).status_code
        connection.close()
        return status

    with ThreadPoolExecutor(6) as executor:
        statuses = sorted(executor.map(register_key, range(6)))

    assert statuses == [201, 201, 403, 403, 403, 403]
