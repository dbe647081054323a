import os
import secrets

import environ

from config.environment import SERVER_DIRECTORY


def set_development_defaults() -> None:
    """Sets the variables that neither the environment nor .env defines."""
    environ.Env.read_env(SERVER_DIRECTORY / ".env.example")
    os.environ.setdefault("SECRET_KEY", secrets.token_urlsafe(50))
    os.environ.setdefault("ALLOWED_HOSTS", "*")
    os.environ.setdefault("REQUIRE_HTTPS", "false")
    os.environ.setdefault("MAX_KEY_COUNT", "1000")
    os.environ.setdefault("ANONYMOUS_REQUESTS_PER_MINUTE", "1200")
