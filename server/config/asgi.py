import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the apps, which the imports below need.
django_application = get_asgi_application()

from channels.routing import ProtocolTypeRouter, URLRouter  # noqa: E402
from django.urls import path  # noqa: E402

from core.body_limit import BodyLimitMiddleware  # noqa: E402
from sync.consumers import SignalConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": URLRouter([path("sync/signals", SignalConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
