"""Builds the OpenAPI document from the routes. `python -m medivi.openapi` prints it."""

import inspect
import json
import re
from typing import Any

from flask import Response
from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode

from medivi.api.error_responses import ErrorResponse
from medivi.api.router import Route
from medivi.errors import ApiError
from medivi.features import FEATURES

Json = dict[str, Any]
SchemaIndex = dict[tuple[Any, JsonSchemaMode], Json]

_REF_TEMPLATE = "#/components/schemas/{model}"


class _SchemaGenerator(GenerateJsonSchema):
    def normalize_name(self, name: str) -> str:
        """Publish `UserResponse` as `User`: the suffix only avoids a clash with the ORM model."""
        return super().normalize_name(name).removesuffix("Response")

    def field_title_should_be_set(self, schema: Any) -> bool:
        return False


def _collect_error_codes(error_class: type[ApiError]) -> set[str]:
    codes = {error_class.code} if hasattr(error_class, "code") else set()
    return codes.union(*map(_collect_error_codes, error_class.__subclasses__()))


def _generate_schemas(routes: list[Route]) -> tuple[SchemaIndex, Json]:
    inputs: list[tuple[Any, JsonSchemaMode, TypeAdapter[Any]]] = [
        ("error", "validation", TypeAdapter(ErrorResponse))
    ]
    for route in routes:
        for name, annotation in route.get_annotations().items():
            if name in ("context", "user", "file") or annotation in (Response, type(None)):
                continue
            mode: JsonSchemaMode = "serialization" if name == "return" else "validation"
            inputs.append(((route, name), mode, TypeAdapter(annotation)))
    index, definitions = TypeAdapter.json_schemas(
        inputs, ref_template=_REF_TEMPLATE, schema_generator=_SchemaGenerator
    )
    return index, definitions["$defs"]


class _OperationBuilder:
    def __init__(self, route: Route, index: SchemaIndex, components: Json) -> None:
        self._route = route
        self._annotations = route.get_annotations()
        self._index = index
        self._components = components

    def build_operation(self, tag: str) -> Json:
        operation: Json = {
            "operationId": to_camel(self._route.handler.__name__),
            "tags": [tag],
            "description": inspect.getdoc(self._route.handler),
            "security": [] if self._route.is_public else [{"session": []}],
            "parameters": self._build_parameters() or None,
            "requestBody": self._build_request_body(),
            "responses": self._build_responses(),
        }
        return {key: value for key, value in operation.items() if value is not None}

    def _get_input_schema(self, name: str) -> Json:
        return self._index[(self._route, name), "validation"]

    def _get_model_schema(self, name: str) -> Json:
        schema: Json = self._components[self._get_input_schema(name)["$ref"].split("/")[-1]]
        return schema

    def _build_parameters(self) -> list[Json]:
        parameters = [
            _build_parameter(to_camel(name), "path", self._get_input_schema(name), True)
            for name in self._route.get_path_parameter_names()
        ]
        if "idempotency_key" in self._annotations:
            schema = self._get_input_schema("idempotency_key")
            is_required = "anyOf" not in schema
            parameters.append(_build_parameter("Idempotency-Key", "header", schema, is_required))
        if "query" in self._annotations:
            model = self._get_model_schema("query")
            parameters += [
                _build_parameter(name, "query", schema, name in model.get("required", []))
                for name, schema in model["properties"].items()
            ]
        return parameters

    def _build_request_body(self) -> Json | None:
        if "body" in self._annotations:
            media_type, schema = "application/json", self._get_input_schema("body")
        elif "file" in self._annotations:
            form = self._get_model_schema("form") if "form" in self._annotations else {}
            file_schema = {"type": "string", "format": "binary"}
            media_type = "multipart/form-data"
            schema = {
                "type": "object",
                "properties": {**form.get("properties", {}), "file": file_schema},
                "required": [*form.get("required", []), "file"],
            }
        elif "form" in self._annotations:
            media_type, schema = "application/x-www-form-urlencoded", self._get_input_schema("form")
        else:
            return None
        return {"required": True, "content": {media_type: {"schema": schema}}}

    def _build_responses(self) -> Json:
        error_content = {"application/json": {"schema": self._index["error", "validation"]}}
        responses = {"default": {"description": "Refusal or failure", "content": error_content}}
        if self._annotations["return"] is type(None):
            return {"204": {"description": "Success"}, **responses}
        schema = self._index.get(((self._route, "return"), "serialization"), {"type": "string"})
        content = {self._route.media_type: {"schema": schema}}
        return {"200": {"description": "Success", "content": content}, **responses}


def _build_parameter(name: str, location: str, schema: Json, is_required: bool) -> Json:
    return {"name": name, "in": location, "required": is_required, "schema": schema}


def build_document() -> Json:
    routers = [router for feature in FEATURES for router in feature.routers]
    index, components = _generate_schemas([route for router in routers for route in router.routes])
    components["ErrorCode"] = {"type": "string", "enum": sorted(_collect_error_codes(ApiError))}
    components["Error"]["properties"]["code"] = {"$ref": _REF_TEMPLATE.format(model="ErrorCode")}
    paths: dict[str, Json] = {}
    for router in routers:
        for route in router.routes:
            path = re.sub(r"\{(\w+)\}", lambda match: f"{{{to_camel(match[1])}}}", route.path)
            operation = _OperationBuilder(route, index, components).build_operation(router.tag)
            paths.setdefault(path, {})[route.method.lower()] = operation
    return {
        "openapi": "3.1.0",
        "info": {"title": "Medivi API", "version": "1.1.0"},
        "paths": dict(sorted(paths.items())),
        "components": {
            "schemas": dict(sorted(components.items())),
            "securitySchemes": {"session": {"type": "http", "scheme": "bearer"}},
        },
    }


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2, ensure_ascii=False))
