from collections.abc import Iterator
from pathlib import Path

import pytest

from testing.postgres import PostgresCluster, start_postgres
from testing.processes import Server, build_environment, run_management_command


@pytest.fixture(scope="session")
def postgres(tmp_path_factory: pytest.TempPathFactory) -> Iterator[PostgresCluster]:
    with start_postgres() as cluster:
        directory = tmp_path_factory.mktemp("postgres")
        environment = build_environment(database_url=cluster.url, directory=directory)
        run_management_command("migrate", environment=environment).check_returncode()
        yield cluster


@pytest.fixture
def isolated_server(postgres: PostgresCluster, tmp_path: Path) -> Iterator[Server]:
    """A server on the private cluster. A test may kill either."""
    environment = build_environment(
        database_url=postgres.url, directory=tmp_path, DATABASE_TIMEOUT_SECONDS="1"
    )
    with Server(environment, directory=tmp_path) as server:
        yield server
