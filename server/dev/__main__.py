"""The development server: creates the database if it is absent, migrates it and serves."""

import argparse
import os
import signal
import socket
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import django
import psycopg
import uvicorn
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command
from django.db import connections

from config.environment import read_database
from dev.databases import create_database_if_absent, create_temporary_database
from dev.environment import set_development_defaults


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="0.0.0.0 lets a phone connect")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and delete both on exit",
    )
    return parser.parse_args()


def prepare_database(*, is_temporary: bool, cleanup: ExitStack) -> None:
    read_database()
    database_url = os.environ["DATABASE_URL"]
    if is_temporary:
        os.environ["DATABASE_URL"] = cleanup.enter_context(create_temporary_database(database_url))
        os.environ["MEDIA_ROOT"] = cleanup.enter_context(TemporaryDirectory())
    else:
        create_database_if_absent(database_url)
    django.setup()
    call_command("migrate", verbosity=0)
    connections.close_all()


def serve_application(*, host: str, port: int) -> None:
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}. Choose another --port.")
    print(f"Server: http://{host}:{listener.getsockname()[1]}", flush=True)
    config = uvicorn.Config("config.asgi:application", lifespan="off", log_config=None)
    uvicorn.Server(config).run(sockets=[listener])


def main() -> None:
    arguments = parse_arguments()
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    set_development_defaults()
    # The default SIGTERM action would skip the cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())

    with ExitStack() as cleanup:
        try:
            prepare_database(is_temporary=arguments.temporary, cleanup=cleanup)
        except ImproperlyConfigured as error:
            sys.exit(str(error))
        except psycopg.Error as error:
            sys.exit(
                f"Cannot use PostgreSQL: {str(error).splitlines()[0]}\n"
                "Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env."
            )
        serve_application(host=arguments.host, port=arguments.port)


if __name__ == "__main__":
    main()
