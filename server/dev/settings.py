"""The production settings with development defaults, and CORS for the browser preview."""

from dev.environment import set_development_defaults

# config.settings reads the environment on import.
set_development_defaults()

from config.settings import *  # noqa: E402, F403
from config.settings import MIDDLEWARE  # noqa: E402

MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]
