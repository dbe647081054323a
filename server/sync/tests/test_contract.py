"""Runs the scenarios that the app also runs against its fake backend."""

import base64
import json
from typing import Any
from unittest.mock import ANY

import pytest
from django.core import serializers
from django.test import Client

from config.environment import SERVER_DIRECTORY
from keys.models import SyncKey
from media.models import MediaFile
from sync.models import Push, Record
from timers.models import EndedTimer

CONTRACT = json.loads((SERVER_DIRECTORY.parent / "test/cases/syncContract.json").read_text())
MODELS = (MediaFile, EndedTimer, Push, Record, SyncKey)


def substitute_variables(value: Any, variables: dict[str, Any]) -> Any:
    if isinstance(value, dict):
        return {name: substitute_variables(child, variables) for name, child in value.items()}
    if isinstance(value, list):
        return [substitute_variables(child, variables) for child in value]
    return variables.get(value, value)


def dump_database() -> str:
    rows = [row for model in MODELS for row in model.objects.all()]
    return str(serializers.serialize("json", rows))


def restore_database(dump: str) -> None:
    for model in MODELS:
        model.objects.all().delete()
    for row in serializers.deserialize("json", dump):
        row.save()


def send_request(client: Client, request: dict[str, Any]) -> Any:
    key_name = request.get("key", "main")
    if "bodyBase64" in request:
        body = base64.b64decode(request["bodyBase64"])
    else:
        body = json.dumps(request["body"]).encode() if "body" in request else b""
    return client.generic(
        request["method"],
        request["path"],
        data=body,
        content_type="application/octet-stream" if "bodyBase64" in request else "application/json",
        query_params=request.get("query"),
        headers={"Authorization": f"Bearer {CONTRACT['keys'][key_name]}"} if key_name else {},
    )


@pytest.mark.django_db
@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
def test_contract_case(client: Client, case: dict[str, Any]) -> None:
    for key_name in CONTRACT["registeredKeys"]:
        client.post("/keys", {"key": CONTRACT["keys"][key_name]}, content_type="application/json")
    variables: dict[str, Any] = {"*": ANY}
    dump = ""

    for step in case["steps"]:
        if step.get("action") == "dump":
            dump = dump_database()
            continue
        if step.get("action") == "restore":
            restore_database(dump)
            continue

        response = send_request(client, substitute_variables(step["request"], variables))

        expected = substitute_variables(step["response"], variables)
        assert response.status_code == expected["status"], response.content
        if "bodyBase64" in expected:
            assert response.content == base64.b64decode(expected["bodyBase64"])
        for name, expected_value in expected.get("body", {}).items():
            assert response.json()[name] == expected_value
        for variable, name in step.get("save", {}).items():
            variables[f"${variable}"] = response.json()[name]
