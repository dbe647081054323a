from collections.abc import Iterator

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


@pytest.fixture(scope="session")
def isolated_server(
    postgres: PostgresCluster, tmp_path_factory: pytest.TempPathFactory
) -> Iterator[Server]:
    """A server on the private cluster. A test may kill either, and then starts it again."""
    directory = tmp_path_factory.mktemp("isolated")
    environment = build_environment(
        database_url=postgres.url, directory=directory, DATABASE_TIMEOUT_SECONDS="1"
    )
    with Server(environment, directory=directory) as server:
        yield server
