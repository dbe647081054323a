import gc
import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the apps, which the imports below need.
django_application = get_wsgi_application()

from channels.routing import ProtocolTypeRouter, URLRouter  # noqa: E402
from django.urls import path  # noqa: E402

from core.wsgi_adapter import WsgiAdapter  # noqa: E402
from sync.consumers import SignalConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": WsgiAdapter(django_application),
        # The stubs of path() accept only Django views.
        "websocket": URLRouter([path("sync/signals", SignalConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)

# Otherwise each full garbage collection during a large push would scan the modules loaded above.
gc.freeze()
