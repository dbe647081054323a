"""The development settings, without any Redis or bucket that a developer's .env names."""

import os

# dev.settings reads the environment on import.
os.environ.update(REDIS_URL="", S3_BUCKET="", REQUIRE_HTTPS="false", ALLOWED_HOSTS="*")

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

# Concurrent test runs on one PostgreSQL server must not share a database.
DATABASES["default"]["TEST"] = {"NAME": f"test_straight_time_{os.getpid()}"}
