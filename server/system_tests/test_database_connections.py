from concurrent.futures import ThreadPoolExecutor

import psycopg
from django.db import connection

from testing.device import Device
from testing.postgres import PostgresCluster
from testing.processes import Server, wait_until

REQUEST_COUNT = 3


def count_server_connections(postgres: PostgresCluster) -> int:
    with psycopg.connect(postgres.url, application_name="test") as test_connection:
        return test_connection.execute(
            "SELECT FROM pg_stat_activity "
            "WHERE backend_type = 'client backend' AND application_name <> 'test'"
        ).rowcount


def test_closes_idle_connections(postgres: PostgresCluster, isolated_server: Server) -> None:
    """After a PostgreSQL restart, each one would double the delay of the next request."""
    device = Device.register(isolated_server.http)
    with (
        ThreadPoolExecutor(REQUEST_COUNT) as executor,
        psycopg.connect(postgres.url, application_name="test") as locking_connection,
    ):
        locking_connection.execute("LOCK keys_synckey")
        for _ in range(REQUEST_COUNT):
            executor.submit(device.request_page)
        wait_until(lambda: count_server_connections(postgres) >= REQUEST_COUNT)

    wait_until(lambda: count_server_connections(postgres) == 1)


def test_prepares_no_statement(device: Device) -> None:
    """PgBouncer before 1.21 would share the statement names between connections."""
    for _ in range(10):
        device.request_page()

    with connection.cursor() as cursor:
        cursor.execute("SELECT statement FROM pg_prepared_statements")
        assert cursor.fetchall() == []
