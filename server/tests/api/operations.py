"""Calls the API by OpenAPI operation id."""

import json
from urllib.parse import quote

from wattleway.api import create_api

OPENAPI_DOCUMENT = create_api().openapi()
OPERATIONS = {
    operation["operationId"]: operation | {"method": method, "path": path}
    for path, operations_by_method in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations_by_method.items()
}


def encode_parameters(parameters):
    return {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in parameters.items()
    }


def call_operation(client, operation_id, inputs, headers):
    """Send `inputs`, a dict with optional "path", "query" and "body" keys, without validation."""
    operation = OPERATIONS[operation_id]
    path = operation["path"].format_map(encode_parameters(inputs.get("path", {})))
    query = "&".join(map("=".join, encode_parameters(inputs.get("query", {})).items()))
    return client.request(
        operation["method"],
        f"{path}?{query}",
        content=json.dumps(inputs["body"]) if "body" in inputs else None,
        headers=headers | {"Content-Type": "application/json"},
    )
