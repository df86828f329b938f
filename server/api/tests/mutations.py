"""Generates bad requests from valid ones. FUZZ_SEED and FUZZ_SAMPLE_SIZE select the sample."""

import itertools
import json
import os
import random
import re
from urllib.parse import quote, urlencode

from api.tests.client import FORM_CONTENT_TYPE

SEED = int(os.environ.get("FUZZ_SEED", "1"))
SAMPLE_SIZE = int(os.environ.get("FUZZ_SAMPLE_SIZE", "200"))

BOUNDARY_VALUES = [
    None, True, 0, -1, 1.5, 2**31, 2**63, 10**400, 1e308, float("nan"),
    [], [None], [[]], {}, {"": {}}, {"\ud800": 1},
    "", " ", "\x00", "\ud800", "😀" * 600, "x" * 30_000, "a\r\nb", "'; --", "%s{0}", "a.b.c",
    "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2025-02-30T00:00:00Z", "2025-01-01",
    "00000000-0000-0000-0000-000000000000", "٢٠٢٥", "²",
]  # fmt: skip
MALFORMED_BODIES = [
    b"{",
    b"\xff\xfe",
    b"[" * 100_000,
    b"[" * 900 + b"]" * 900,
    b"9" * 5000,
    b"a=1&" * 2000,
]
CONTENT_TYPES = ["application/json", FORM_CONTENT_TYPE, "multipart/form-data"]


def generate_mutations(document):
    """Returns copies of the JSON `document`, each with one value replaced by a boundary value."""
    candidates = list(itertools.product(iterate_paths(document), BOUNDARY_VALUES))
    sample = random.Random(SEED).sample(candidates, min(SAMPLE_SIZE, len(candidates)))
    return [replace_value(document, path, value) for path, value in sample]


def iterate_paths(document, path=()):
    """Yields the key path of `document` itself and of every value inside it."""
    yield path
    if isinstance(document, dict | list):
        for key in document if isinstance(document, dict) else range(len(document)):
            yield from iterate_paths(document[key], (*path, key))


def replace_value(document, path, value):
    if not path:
        return value
    copy = document.copy()
    copy[path[0]] = replace_value(document[path[0]], path[1:], value)
    return copy


def encode_request(method, path_template, request_input):
    """Returns test client arguments with `request_input` in the path, the query or the body."""
    fields = request_input if isinstance(request_input, dict) else {}
    form = urlencode(fields, errors="surrogatepass")
    if "{" in path_template:
        segments = (quote(str(value), safe="", errors="surrogatepass") for value in fields.values())
        return {"path": re.sub(r"\{\w+\}", lambda _: next(segments, ""), path_template)}
    if method == "GET":
        return {"path": f"{path_template}?{form}"}
    if path_template == "/auth/callback":
        return {"path": path_template, "data": form, "content_type": FORM_CONTENT_TYPE}
    body = json.dumps(request_input)
    return {"path": path_template, "data": body, "content_type": "application/json"}
