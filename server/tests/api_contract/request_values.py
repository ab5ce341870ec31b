"""Builds valid requests from an operation's schema. A request is {"path", "query", "body"}."""

from dataclasses import dataclass, replace
from functools import cache

import pytest
from pydantic.alias_generators import to_snake

from tests.api_contract.examples import (
    REQUEST_EXAMPLES,
    VALUES_BY_FORMAT,
    VALUES_BY_NAME,
    VALUES_BY_OPTIONAL_FIELD,
    VALUES_BY_SCHEMA,
)
from tests.api_contract.operations import OPERATIONS, UNLISTED_OPERATIONS, resolve_reference
from tests.api_contract.record_ids import RecordId
from tests.api_contract.unlisted_examples import UNLISTED_EXAMPLES


@dataclass(frozen=True)
class RequestField:
    """A scalar at location, such as ("body", "tags", 0), in a valid example that includes it."""

    location: tuple
    schema: dict
    example: object

    @property
    def name(self):
        return ".".join(map(str, self.location))

    @property
    def value(self):
        value = self.example
        for key in self.location:
            value = value[key]
        return value

    def build_request(self, value):
        return replace_value(self.example, self.location, value)


def build_valid_request(operation):
    """Return the required fields of operation, overridden by its entry in REQUEST_EXAMPLES."""
    request = _build_value(operation, operation.request_schema, name="")
    example = (REQUEST_EXAMPLES if operation.is_listed else UNLISTED_EXAMPLES).get(operation.id, {})
    return {part: values | example.get(part, {}) for part, values in request.items()}


@cache
def list_request_fields(operation):
    """Return every scalar of operation, including optional and nested ones."""
    visited_references = set()

    def visit_schema(schema, name, value):
        if reference := schema.get("$ref"):
            if reference in visited_references:
                return
            visited_references.add(reference)
        schema = resolve_reference(schema)
        if options := _list_options(schema):
            for option in options:
                yield from visit_schema(option, name, value if len(options) == 1 else None)
            return
        value = value or _build_value(operation, schema, name)
        if "properties" in schema:
            for key, child_schema in schema["properties"].items():
                siblings = VALUES_BY_OPTIONAL_FIELD.get(f"{schema.get('title')}.{key}", {})
                for field in visit_schema(child_schema, key, value.get(key)):
                    example = value | siblings | {key: field.example}
                    yield replace(field, location=(key, *field.location), example=example)
        elif "items" in schema:
            for field in visit_schema(schema["items"], name, value[0] if value else None):
                example = [field.example, *value[1:]]
                yield replace(field, location=(0, *field.location), example=example)
        else:
            yield RequestField((), schema, value)

    return list(visit_schema(operation.request_schema, "", build_valid_request(operation)))


def parametrize_fields(is_selected, operations=(*OPERATIONS, *UNLISTED_OPERATIONS)):
    """Parametrize a test by operation, with the list of its fields that is_selected accepts."""
    cases = [
        pytest.param(operation, fields, id=operation.id)
        for operation in operations
        if (fields := list(filter(is_selected, list_request_fields(operation))))
    ]
    return pytest.mark.parametrize(("operation", "fields"), cases)


def is_free_text(field):
    is_restricted = field.schema.keys() & {"enum", "const", "format"}
    return field.schema.get("type") == "string" and not is_restricted


def _list_options(schema):
    options = schema.get("anyOf", schema.get("oneOf", []))
    return [option for option in options if option.get("type") != "null"]


def _build_value(operation, schema, name):
    schema = resolve_reference(schema)
    if options := _list_options(schema):
        return _build_value(operation, options[0], name)
    match schema:
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"type": "object"}:
            keys = schema.get("required", [])
            values = {key: _build_value(operation, schema["properties"][key], key) for key in keys}
            return values | VALUES_BY_SCHEMA.get(schema.get("title"), {})
        case {"type": "array"}:
            item_count = schema.get("minItems", 0)
            return [_build_value(operation, schema["items"], name) for _ in range(item_count)]
        case _ if name in VALUES_BY_NAME:
            return VALUES_BY_NAME[name]
        case {"format": "uuid"} if name == "id":
            return RecordId(operation.id.partition("_")[2])
        case {"format": "uuid"}:
            return RecordId(to_snake(name).rpartition("_")[0])
        case {"format": value_format} if value_format in VALUES_BY_FORMAT:
            return VALUES_BY_FORMAT[value_format]
        case {"type": "integer" | "number"}:
            return max(int(schema.get("minimum", 1)), 1)
        case {"type": "boolean"}:
            return False
    return "Example"


def replace_value(container, location, value):
    if not location:
        return value
    key, *remaining_keys = location
    changed = container.copy()
    changed[key] = replace_value(container[key], remaining_keys, value)
    return changed
