import psycopg

from testing.device import Device
from testing.factories import build_record, build_timer
from testing.postgres import PostgresCluster
from testing.processes import Server
from testing.signal_client import subscribe_to_signals
from testing.transport import get_error

CONTENT = "confidential-content"


def test_requests_log_no_content_key_or_address(server: Server) -> None:
    phone = Device.register(server.http)

    with subscribe_to_signals(server, phone):
        phone.push_records([build_record(fields={"notes": CONTENT}), CONTENT])
        phone.send_request("POST", "/sync/push", content=CONTENT)
        phone.put_media("m.pdf", CONTENT.encode(), record_id=CONTENT)
        phone.request_page(since=CONTENT)

    log = server.log_path.read_text()
    assert "Bad Request: /sync/pull" in log
    assert [text for text in (CONTENT, phone.key, "127.0.0.1") if text in log] == []


def test_a_database_error_that_quotes_content_is_logged_without_it(
    postgres: PostgresCluster, isolated_server: Server
) -> None:
    phone = Device.register(isolated_server.http)
    with psycopg.connect(postgres.url, autocommit=True) as connection:
        # PostgreSQL's message for a failed check quotes the row.
        connection.execute("ALTER TABLE keys_synckey ADD CONSTRAINT fault CHECK (false) NOT VALID")
        response = phone.put_timer(build_timer(CONTENT))
        connection.execute("ALTER TABLE keys_synckey DROP CONSTRAINT fault")

    log = isolated_server.log_path.read_text()
    assert get_error(response) == (500, "server_error")
    assert "django.db.utils.IntegrityError" in log
    assert CONTENT not in log + response.text
