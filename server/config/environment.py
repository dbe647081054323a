"""Readers of environment variables. Each raises ImproperlyConfigured for a bad value."""

from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MIN_SECRET_KEY_LENGTH = 50

environ.Env.read_env(SERVER_DIRECTORY / ".env")
env = environ.Env()


def read_positive_integer(name: str, *, default: int) -> int:
    value = env.str(name, default=str(default))
    if not value.isdecimal() or int(value) == 0:
        raise ImproperlyConfigured(f"{name} must be a positive integer; received {value!r}")
    return int(value)


def read_boolean(name: str, *, default: bool) -> bool:
    # Env.bool reads a misspelled "true" as False.
    value: str = env.str(name, default=str(default)).lower()
    if value not in {"true", "false"}:
        raise ImproperlyConfigured(f"{name} must be true or false; received {value!r}")
    return value == "true"


def read_url(name: str, *, schemes: tuple[str, ...]) -> str | None:
    value: str = env.str(name, default="")
    scheme = urlsplit(value).scheme
    if value and scheme not in schemes:
        # The URL can hold a password, so the message names only its scheme.
        raise ImproperlyConfigured(
            f"{name} must have one of the schemes {', '.join(schemes)}; received {scheme!r}"
        )
    return value or None


def read_database() -> dict[str, Any]:
    url = read_url("DATABASE_URL", schemes=("postgres", "postgresql"))
    if url is None:
        raise ImproperlyConfigured("DATABASE_URL must be set to a PostgreSQL address")
    database: dict[str, Any] = env.db_url_config(url)
    if not database["NAME"]:
        raise ImproperlyConfigured("DATABASE_URL must end with a database name")
    return database


def read_secret_key() -> str:
    value: str = env.str("SECRET_KEY", default="")
    if len(value) < MIN_SECRET_KEY_LENGTH:
        raise ImproperlyConfigured(
            f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters; "
            f"received {len(value)}"
        )
    return value


def read_allowed_hosts() -> list[str]:
    hosts = [host.strip() for host in env.list("ALLOWED_HOSTS", default=[])]
    if not hosts or any("/" in host for host in hosts):
        raise ImproperlyConfigured(
            f"ALLOWED_HOSTS must be a comma-separated list of host names; received {hosts}"
        )
    return hosts
