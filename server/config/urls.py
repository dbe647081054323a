from django.urls import path

from core import error_handlers
from core.views import HealthView
from keys.views import CurrentKeyView, KeyRegistrationView
from media.views import MediaView, MissingMediaView
from perdiem.views import RateFileView
from sync.views import PullView, PushView, RecordView
from timers.views import TimerView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("keys", KeyRegistrationView.as_view()),
    path("keys/current", CurrentKeyView.as_view()),
    path("sync/push", PushView.as_view()),
    path("sync/pull", PullView.as_view()),
    path("sync/records/<str:collection>/<str:id>", RecordView.as_view()),
    path("timer", TimerView.as_view()),
    path("media/missing", MissingMediaView.as_view()),
    path("media/<str:id>", MediaView.as_view()),
    path("per-diem", RateFileView.as_view()),
]

handler400 = error_handlers.handle_bad_request
handler404 = error_handlers.handle_not_found
handler500 = error_handlers.handle_server_error
