"""Malformed values as JSON text, since Python cannot serialise the deepest or the largest of them."""

import json
from base64 import urlsafe_b64encode
from functools import reduce

from hypothesis import HealthCheck, Phase, example, seed, settings
from hypothesis import strategies as st

PLACEHOLDER = "malformed-value-placeholder"


def build_unsigned_jws(header_json):
    header = urlsafe_b64encode(header_json.encode(errors="surrogatepass")).decode().rstrip("=")
    return f"{header}.e30.AAAA"


BOUNDARY_VALUES = [
    *map(json.dumps, [None, False, -0.5, "", [None], {"\ud800": "\x00"}]),
    *map(json.dumps, ["a\x00b", "a\ud800b", "a\r\nb: c", "x" * 10_001, 2**63]),
    *map(json.dumps, ["0000-01-01", "9999-12-31", "0000-01-01T00:00:00Z"]),
    *map(json.dumps, ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]),
    *map(json.dumps, ["1900-01-01T00:00:00Z", "2999-12-31"]),
    *("9" * 400, "9" * 5000, "1e999"),
    *("[" * depth + "]" * depth for depth in (300, 5000)),
    *(json.dumps(build_unsigned_jws(header)) for header in ("[" * 2000, '{"alg": [], "x5c": 1}')),
]
JSON_TEXTS = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=3,
).map(json.dumps)


def run_seeded(example_count):
    """Decorate a Hypothesis test, which then shares its function-scoped fixtures between examples."""
    # Shrinking a failure would take minutes of requests.
    phases = [Phase.explicit, Phase.generate]
    options = settings(
        max_examples=example_count, phases=phases, deadline=None, database=None, suppress_health_check=HealthCheck
    )
    return lambda test: seed(0)(options(test))


def add_boundary_examples(test):
    return reduce(lambda decorated, value: example(value=value)(decorated), BOUNDARY_VALUES, test)


def list_replacements(document):
    """Return copies of `document` that have `PLACEHOLDER` at the root, and at each descendant in turn."""
    copies = [PLACEHOLDER]
    if isinstance(document, dict):
        copies += [document | {key: copy} for key, child in document.items() for copy in list_replacements(child)]
    elif isinstance(document, list) and document:
        copies += [[copy, *document[1:]] for copy in list_replacements(document[0])]
    return copies


def render_json(document, value):
    return json.dumps(document).replace(json.dumps(PLACEHOLDER), value)


def render_bytes(value):
    """Return a JSON string's content, or any other value's JSON text, for use outside a JSON body."""
    return (json.loads(value) if value.startswith('"') else value).encode(errors="surrogatepass")
