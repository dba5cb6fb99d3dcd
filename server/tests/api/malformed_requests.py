"""Derives requests from the OpenAPI document: a well-formed one, and its malformed variants."""

import re
from copy import deepcopy
from uuid import uuid4

MALFORMED_VALUES = [
    None, True, -1, 10**30, 1.5, "", " ", "\0", "\ud800", "%", "'; --", "💊", "٣٣٣٣٣٣", "NaN",
    "9" * 40, "x" * 5_000, "0000-00-00", "9999-12-31", [], ["x"], {},
]  # fmt: skip

_FORMAT_EXAMPLES = {"uuid": str(uuid4()), "date": "2027-01-10"}
_TEXT_EXAMPLES = ["0912345678", "970436", "01", "1", "739626-1", "00" * 7, "00" * 18, "00" * 34]


class RequestBuilder:
    """`known_values` holds, by property name, values that pass the server's deeper checks."""

    def __init__(self, document, known_values):
        self._schemas = document["components"]["schemas"]
        self._known_values = known_values

    def list_examples(self, schema, name=""):
        """Return one well-formed value for each alternative of `schema`."""
        if name in self._known_values:
            return [self._known_values[name]]
        if "$ref" in schema:
            return self.list_examples(self._schemas[schema["$ref"].split("/")[-1]], name)
        if alternatives := schema.get("anyOf") or schema.get("oneOf"):
            alternatives = [item for item in alternatives if item.get("type") != "null"]
            return [example for item in alternatives for example in self.list_examples(item, name)]
        if "properties" in schema:
            return self._list_object_examples(schema["properties"])
        if schema.get("type") == "array":
            return [self.list_examples(schema["items"])[:1]]
        return [self._build_scalar(schema)]

    def _list_object_examples(self, properties):
        examples = {name: self.list_examples(schema, name) for name, schema in properties.items()}
        return [
            {name: values[index % len(values)] for name, values in examples.items()}
            for index in range(max(map(len, examples.values()), default=1))
        ]

    def _build_scalar(self, schema):
        if "const" in schema or "enum" in schema:
            return schema.get("const") or schema["enum"][0]
        if schema.get("type") in ("integer", "number"):
            return int(min(schema.get("maximum", 5_000), 5_000))
        if schema.get("type") == "boolean":
            return True
        texts = (text for text in _TEXT_EXAMPLES if re.search(schema.get("pattern", ""), text))
        return _FORMAT_EXAMPLES.get(schema.get("format")) or next(texts, "x")


def list_malformed_variants(example):
    """Return copies of the dictionary `example`, each with one value, at any depth, malformed."""
    variants = []
    for name, value in example.items():
        nested_variants = list_malformed_variants(value) if isinstance(value, dict) else []
        variants += [
            deepcopy(example) | {name: item} for item in MALFORMED_VALUES + nested_variants
        ]
    return variants
