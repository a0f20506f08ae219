import json

from tests.api.operations import OPENAPI_DOCUMENT, OPERATIONS, call_operation
from wattleway.cli import OPENAPI_PATH

PUBLIC_OPERATION_IDS = {
    "find_routes",
    "get_auth_methods",
    "get_health",
    "get_image",
    "list_badges",
    "list_lessons",
    "list_topics",
    "refresh_tokens",
    "report_usage",
    "request_email_code",
    "search_places",
    "sign_in_with_platform",
    "sign_out",
    "verify_email_code",
}


def test_committed_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == OPENAPI_DOCUMENT


def test_operation_ids_are_unique():
    assert len(OPERATIONS) == sum(map(len, OPENAPI_DOCUMENT["paths"].values()))


def test_every_documented_error_has_a_code_and_a_message():
    schema_names = {
        response["content"]["application/json"]["schema"]["$ref"].split("/")[-1]
        for operation in OPERATIONS.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    for name in schema_names:
        assert {"code", "message"} <= set(
            OPENAPI_DOCUMENT["components"]["schemas"][name]["required"]
        )


def test_every_operation_that_is_not_public_needs_an_access_token(client, valid_inputs):
    statuses = {
        name: call_operation(client, name, valid_inputs.get(name, {}), headers={}).status_code
        for name in OPERATIONS.keys() - PUBLIC_OPERATION_IDS
    }

    assert statuses == dict.fromkeys(statuses, 401)
