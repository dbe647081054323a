import secrets
from dataclasses import dataclass
from typing import Any, Self

import httpx

Json = dict[str, Any]


@dataclass
class Device:
    """A minimal client of the protocol. It keeps its checkpoints, and no records."""

    http: httpx.Client
    key: str
    device_id: str = "phone"
    cursor: str = "0"
    acknowledgement: str = "0"

    @classmethod
    def register(cls, http: httpx.Client) -> Self:
        key = secrets.token_urlsafe()
        http.post("/keys", json={"key": key}).raise_for_status()
        return cls(http, key)

    def pair_device(self, device_id: str, *, http: httpx.Client | None = None) -> Self:
        return type(self)(http or self.http, self.key, device_id)

    def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.key}", "Content-Type": "application/json"}
        return self.http.request(method, path, headers=headers, **options)

    def build_write_body(self, **members: Any) -> Json:
        return {
            "deviceId": self.device_id,
            "cursor": self.cursor,
            "acknowledgement": self.acknowledgement,
            **members,
        }

    def push_records(self, records: list[Any]) -> httpx.Response:
        response = self.send_request(
            "POST", "/sync/push", json=self.build_write_body(records=records)
        )
        if response.is_success:
            self.cursor = response.json()["cursor"]
            self.acknowledgement = response.json()["acknowledgement"]
        return response

    def request_page(self, **query: Any) -> httpx.Response:
        checkpoints = {"since": self.cursor, "acknowledgement": self.acknowledgement}
        return self.send_request("GET", "/sync/pull", params=checkpoints | query)

    def pull_records(self, **query: Any) -> list[Json]:
        """Pulls every remaining page."""
        records: list[Json] = []
        while True:
            page = self.request_page(**query).raise_for_status().json()
            records += page["records"]
            self.cursor = page["cursor"]
            if page["remainingCount"] == 0:
                return records

    def put_timer(self, timer: Any, *, stopped_ids: list[str] | None = None) -> httpx.Response:
        body = self.build_write_body(timer=timer, stoppedTimerIds=stopped_ids or [])
        return self.send_request("PUT", "/timer", json=body)

    def put_media(self, media_id: str, content: bytes, *, record_id: str = "a") -> httpx.Response:
        owner = {"collection": "expenses", "recordId": record_id}
        return self.send_request("PUT", f"/media/{media_id}", params=owner, content=content)

    def get_media(self, media_id: str) -> httpx.Response:
        return self.send_request("GET", f"/media/{media_id}")

    def get_status(self) -> Json:
        status: Json = self.send_request("GET", "/keys/current").raise_for_status().json()
        return status

    def delete_key(self) -> httpx.Response:
        return self.send_request("DELETE", "/keys/current")
