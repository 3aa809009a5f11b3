import json

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from pritchel.sync.entities import ENTITIES_BY_NAME

EDGE_VALUES = ["\x00", "\ud800", "0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00", "0001-01-01", 2**63, 1e300]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text() | st.sampled_from(EDGE_VALUES),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=3,
)


@settings(max_examples=100, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
@given(value=JSON_VALUES | st.sampled_from(EDGE_VALUES))
def test_any_value_in_any_field_is_applied_or_rejected_alone(farrier, records, value):
    changes = farrier.pull()["changes"]
    ops = [
        farrier.build_update_op(name, record) | {"payload": {field: value}}
        for name, entity in ENTITIES_BY_NAME.items()
        for record in changes[entity.collection_name][:1]
        for field in record
    ]
    ops.append(farrier.build_create_op("client") | {"createdAt": value})
    body = json.dumps({"ops": ops})

    response = farrier.request("POST", "/sync/push", content=body, headers={"Content-Type": "application/json"})

    assert [result["id"] for result in response.json()["results"]] == [op["id"] for op in ops]
