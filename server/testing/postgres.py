import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from testing.processes import find_free_port


def find_postgres_program(name: str) -> str:
    """Debian keeps the server programs out of PATH, in a directory per major version."""
    path = shutil.which(name) or max(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default="")
    if not path:
        raise FileNotFoundError(f"the PostgreSQL program {name} must be on PATH")
    return str(path)


class PostgresCluster:
    """A private PostgreSQL cluster that a test may crash."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgres://postgres@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(directory, self.user)
        self.run_program("initdb", "--username=postgres", "--auth=trust", "--no-sync", "-E", "UTF8")

    def run_program(self, name: str, *arguments: str, check: bool = True) -> None:
        subprocess.run(
            [find_postgres_program(name), *arguments],
            env=os.environ | {"PGDATA": str(self.directory / "data")},
            cwd=self.directory,
            user=self.user,
            stdout=subprocess.DEVNULL,
            check=check,
        )

    def start(self) -> None:
        # Without fsync, commits still survive a crash of PostgreSQL, as the kernel keeps running.
        options = f"-F -h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_program("pg_ctl", "start", "--wait", "--log=postgres.log", f"--options={options}")

    def crash(self) -> None:
        """Ends every process without a checkpoint, so that the next start recovers from the WAL."""
        self.run_program("pg_ctl", "stop", "--silent", "--mode=immediate", check=False)

    def save_dump(self) -> None:
        self.run_program("pg_dump", "--format=custom", "--file=dump", f"--dbname={self.url}")

    def restore_dump(self) -> None:
        self.run_program(
            "pg_restore", "--clean", "--single-transaction", f"--dbname={self.url}", "dump"
        )


@contextmanager
def start_postgres() -> Iterator[PostgresCluster]:
    # pytest's tmp_path is closed to other users.
    with TemporaryDirectory() as directory:
        cluster = PostgresCluster(Path(directory))
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.crash()
