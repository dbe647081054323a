from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import ErrorSerializer, validate_data
from core.throttling import AddressThrottle
from keys.authentication import get_request_key
from keys.deletion import delete_key
from keys.serializers import KeyRegistrationSerializer, KeyStatusSerializer
from keys.services import register_key


class KeyRegistrationView(APIView):
    authentication_classes = ()
    throttle_classes = (AddressThrottle,)

    @extend_schema(
        operation_id="registerKey",
        request=KeyRegistrationSerializer,
        responses={200: KeyStatusSerializer, 201: KeyStatusSerializer, "default": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Registers a key. Answers 200 if it is registered already."""
        body = validate_data(KeyRegistrationSerializer, request.data)
        key, is_created = register_key(secret=body["key"])
        return Response(KeyStatusSerializer(key).data, status=201 if is_created else 200)


class CurrentKeyView(APIView):
    @extend_schema(
        operation_id="getKeyStatus",
        responses={200: KeyStatusSerializer, "default": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Reports the devices and the storage use of the key."""
        return Response(KeyStatusSerializer(get_request_key(request)).data)

    @extend_schema(operation_id="deleteKey", responses={204: None, "default": ErrorSerializer})
    def delete(self, request: Request) -> Response:
        """Deletes the key's records, timers and media. The key cannot be used again."""
        delete_key(key_id=get_request_key(request).pk)
        return Response(status=204)
