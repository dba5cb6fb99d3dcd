"""Checks that hold for every operation in openapi.json."""

import json
from urllib.parse import quote
from uuid import uuid4

import pytest
from openapi_pydantic import OpenAPI

from medivi_dev.databases import SERVER_DIRECTORY
from tests.api.malformed_requests import RequestBuilder, list_malformed_variants

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, methods in DOCUMENT["paths"].items()
    for method, operation in methods.items()
}
PUBLIC_OPERATIONS = {"GET /health", "POST /auth/otp/request", "POST /auth/otp/verify"}
MALFORMED_BODIES = [b"", b"{", b"[]", b"null", b"\xff\xfe", b"[" * 5_000, b'{"amount": NaN}']


class OperationCaller:
    def __init__(self, customer, name, known_values):
        self.customer = customer
        self.method, self.path = name.split()
        self.operation = OPERATIONS[name]
        self.builder = RequestBuilder(DOCUMENT, known_values)
        self.path_values = self.build_parameters("path")
        self.query = self.build_parameters("query")
        content = self.operation.get("requestBody", {}).get("content", {})
        body_schema = content.get("application/json", {}).get("schema")
        self.bodies = self.builder.list_examples(body_schema) if body_schema else []

    def build_parameters(self, location):
        return {
            parameter["name"]: self.builder.list_examples(parameter["schema"], parameter["name"])[0]
            for parameter in self.operation.get("parameters", [])
            if parameter["in"] == location
        }

    def list_malformed_requests(self):
        return [
            *({"path_values": values} for values in list_malformed_variants(self.path_values)),
            *({"query": query} for query in list_malformed_variants(self.query)),
            *({"body": item} for body in self.bodies for item in list_malformed_variants(body)),
            *({"body": body} for body in MALFORMED_BODIES),
        ]

    def send_request(self, path_values=None, query=None, body=None):
        def encode(value):
            return quote(str(value), safe="", errors="surrogatepass")

        path = self.path.format(
            **{k: encode(v) for k, v in (path_values or self.path_values).items()}
        )
        query_string = "&".join(f"{k}={encode(v)}" for k, v in (query or self.query).items())
        body = next(iter(self.bodies), {}) if body is None else body
        if isinstance(body, dict):
            if body.get("confirmation") == self.builder.list_examples({}, "confirmation")[0]:
                body = body | {"confirmation": self.customer.build_confirmation()}
            body = json.dumps(body)
        return self.customer.send_request(self.method, f"{path}?{query_string}", data=body)


def test_document_is_valid_openapi():
    assert OpenAPI.model_validate(DOCUMENT).info.title == "Medivi API"


@pytest.mark.parametrize("name", sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS))
def test_operation_refuses_a_missing_session(server, name):
    method, path = name.split()
    segments = [str(uuid4()) if segment.startswith("{") else segment for segment in path.split("/")]

    assert server.anonymous.send_request(method, "/".join(segments)).status_code == 401


@pytest.mark.parametrize("name", OPERATIONS)
def test_malformed_input_never_gives_a_500(server, customer, name):
    pharmacy = server.create_pharmacy(owner=customer)
    known_values = {
        "confirmation": customer.build_confirmation(),
        "pharmacyCode": pharmacy.code,
        "pharmacyId": str(pharmacy.id),
        "qrPayload": None,
        "bankBin": "970436",
        "lat": 21.03,
        "lng": 105.85,
    }
    caller = OperationCaller(customer, name, known_values)

    failures = [
        request
        for request in caller.list_malformed_requests()
        if caller.send_request(**request).status_code >= 500
    ]

    assert failures == []
