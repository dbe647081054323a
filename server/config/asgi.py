import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the apps, which the imports below need.
django.setup(set_prefix=False)

from channels.routing import ProtocolTypeRouter, URLRouter  # noqa: E402
from django.urls import path  # noqa: E402

from core.asgi_handler import SynchronousChainHandler  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from sync.consumers import SignalConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(SynchronousChainHandler()),
        "websocket": URLRouter([path("sync/signals", SignalConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)

# A large push allocates many short-lived objects. With the defaults, the garbage collector would
# scan them, and the modules loaded above, many times per request.
gc.freeze()
gc.set_threshold(50_000)
