"""The routes in openapi.json, and well-formed values for their schemas."""

import json
from base64 import b64encode

from dev.write_openapi import OPENAPI_PATH
from tests.support.device import PASSWORD

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

VALUES_BY_FORMAT = {
    "base64": b64encode(b"Client,Horse\nJo Hartley,Ace\n").decode(),
    "date-time": "2027-03-01T08:00:00.000Z",
    "email": "sam@example.com",
}
VALUES_BY_FIELD = {"regionCode": "GB", "timeZone": "Europe/London"}
VALUES_BY_TYPE = {"boolean": True, "integer": 1, "number": 1, "string": PASSWORD}


def resolve_schema(schema):
    """Follow a reference, and take the first member of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_body_schema(route, media_type):
    content = OPERATIONS_BY_ROUTE[route].get("requestBody", {}).get("content", {})
    return resolve_schema(content[media_type]["schema"]) if media_type in content else None


def build_example(schema, record_id):
    """Return a value with every property of `schema`. Each UUID in it is `record_id`."""
    schema = resolve_schema(schema)
    if schema["type"] == "object":
        properties = schema.get("properties", {})
        return {name: VALUES_BY_FIELD.get(name) or build_example(properties[name], record_id) for name in properties}
    if schema["type"] == "array":
        return [build_example(schema["items"], record_id)]
    if "enum" in schema:
        return schema["enum"][0]
    return (VALUES_BY_FORMAT | {"uuid": record_id}).get(schema.get("format"), VALUES_BY_TYPE[schema["type"]])
