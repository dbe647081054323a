from django.db import connection
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import ErrorSerializer


class HealthView(APIView):
    authentication_classes = ()
    throttle_classes = ()

    @extend_schema(
        operation_id="getHealth",
        responses={
            200: inline_serializer("Health", {"status": serializers.CharField()}),
            "default": ErrorSerializer,
        },
    )
    def get(self, request: Request) -> Response:
        """Answers 200 while the server can reach its database."""
        connection.ensure_connection()
        return Response({"status": "ok"})
