"""Replaces one value of each operation's valid request with a boundary or random value."""

import copy
import math
from functools import reduce
from operator import getitem

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.api.operations import OPERATIONS, call_operation

EXAMPLES_PER_VALUE = 20
OPERATION_IDS_WITH_INPUT = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if "parameters" in operation or "requestBody" in operation
]
BOUNDARY_VALUES = [
    *(None, True, [], {}, -1, 0, 0.5, 2**31, 2**63, 10**400, 1e308, 5e-324, math.nan, math.inf),
    *("", " ", "\0", "a\0b", "\ud800", "🚲", "%_\\", "' & | ! :* (", "x" * 5000, "a\0@example.com"),
    *("nan,nan", "1e999,151", "-37.6,140.9", "90,180"),
    *("2027-01-04T08:00:00", "2027-01-04", "0001-01-01T00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *("1900-01-01T00:00+23:59", "9000-01-01T00:00-23:59"),
]
JSON_VALUES = st.recursive(
    st.integers() | st.floats() | st.text(st.characters()),
    lambda values: st.lists(values) | st.dictionaries(st.text(st.characters()), values),
    max_leaves=4,
)


def list_key_paths(value):
    """Return the keys that lead to each value nested in `value`."""
    if not isinstance(value, dict | list):
        return []
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [(key, *path) for key, child in items for path in [(), *list_key_paths(child)]]


def replace_value(inputs, key_path, value):
    result = copy.deepcopy(inputs)
    reduce(getitem, key_path[:-1], result)[key_path[-1]] = value
    return result


def undo_synced_writes(engine):
    """Let the next write reach the database, which an equal `updated_at` would prevent."""
    with engine.begin() as connection:
        connection.exec_driver_sql("DELETE FROM rides; UPDATE profiles SET updated_at = 'epoch'")


@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_INPUT)
def test_no_input_causes_a_server_error(client, engine, rider, valid_inputs, operation_id):
    inputs = valid_inputs[operation_id]
    call_operation(client, operation_id, inputs, rider.headers).raise_for_status()
    key_paths = [path for path in list_key_paths(inputs) if path not in [("path",), ("query",)]]

    @settings(max_examples=EXAMPLES_PER_VALUE * len(key_paths))
    @given(st.sampled_from(key_paths), st.sampled_from(BOUNDARY_VALUES) | JSON_VALUES)
    def check_response(key_path, value):
        undo_synced_writes(engine)
        mutated_inputs = replace_value(inputs, key_path, value)

        response = call_operation(client, operation_id, mutated_inputs, rider.headers)

        assert response.status_code < 500
        assert response.is_success or response.json().keys() >= {"code", "message"}

    check_response()


@given(token=st.text(st.characters(min_codepoint=33, max_codepoint=255)))
def test_arbitrary_bearer_token_returns_401(client, token):
    response = client.get("/me", headers={"Authorization": f"Bearer {token}".encode()})

    assert response.status_code == 401
