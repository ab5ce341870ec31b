"""The server's operations, and who may call each of them."""

import json
import re
from dataclasses import dataclass

import pytest

from dev.export_openapi import OUTPUT_PATH
from tests.api_contract.unlisted_document import build_unlisted_document

DOCUMENT = json.loads(OUTPUT_PATH.read_text())
UNLISTED_DOCUMENT = build_unlisted_document()
SCHEMAS = UNLISTED_DOCUMENT["components"]["schemas"] | DOCUMENT["components"]["schemas"]

# The access policy, as patterns for "METHOD /path". An operation that matches none of the first
# three is tested as a workspace route, so a route that lacks its access check fails.
PUBLIC_PATTERN = re.compile(
    r"\w+ /(health|region-options|brand-palette|templates|public/)"
    r"|POST /auth/(start|verify|refresh|sign-out|passkey/start|passkey/verify)"
    r"|POST /portal/auth/(start|verify|invitation)"
)
USER_PATTERN = re.compile(r"\w+ /(me$|me/|workspaces$|help-links|auth/passkey/)")
PORTAL_PATTERN = re.compile(r"\w+ /portal/")
OWNER_PATTERN = re.compile(
    r"\w+ /(channels/|workspace/exports|workspace/deletion)"
    r"|(?!GET)\w+ /(workspace$|workspace/memberships|payment-account|domains(?!.*/check))"
)
PATTERNS_BY_ACCESS = {
    "public": PUBLIC_PATTERN,
    "user": USER_PATTERN,
    "portal": PORTAL_PATTERN,
    "owner": OWNER_PATTERN,
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    # False for a page, a download or a webhook, which openapi.json omits.
    is_listed: bool = True

    @property
    def definition(self):
        document = DOCUMENT if self.is_listed else UNLISTED_DOCUMENT
        return document["paths"][self.path][self.method.lower()]

    @property
    def id(self):
        return self.definition["operationId"]

    @property
    def access(self):
        if not self.is_listed:
            return "browser"
        for access, pattern in PATTERNS_BY_ACCESS.items():
            if pattern.match(f"{self.method} {self.path}"):
                return access
        return "team"

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def is_upload(self):
        return "multipart/form-data" in self.body_content

    @property
    def is_form(self):
        return "application/x-www-form-urlencoded" in self.body_content

    @property
    def request_schema(self):
        """One JSON schema with the properties path, query and, for JSON or a form, body."""
        parts = {part: self._build_parameter_schema(part) for part in ("path", "query")}
        if self.body_content and not self.is_upload:
            [parts["body"]] = [content["schema"] for content in self.body_content.values()]
        return {"type": "object", "properties": parts, "required": list(parts)}

    @property
    def is_list(self):
        content = self.definition["responses"].get("200", {}).get("content", {})
        schema = resolve_reference(content.get("application/json", {}).get("schema", {}))
        return "items" in schema.get("properties", {})

    def _build_parameter_schema(self, part):
        parameters = [item for item in self.definition.get("parameters", []) if item["in"] == part]
        return {
            "type": "object",
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item.get("required")],
        }


def resolve_reference(schema):
    if "$ref" not in schema:
        return schema
    return SCHEMAS[schema["$ref"].rpartition("/")[2]]


OPERATIONS = [
    Operation(method.upper(), path) for path, item in DOCUMENT["paths"].items() for method in item
]
UNLISTED_OPERATIONS = [
    Operation(method.upper(), path, is_listed=False)
    for path, item in UNLISTED_DOCUMENT["paths"].items()
    for method in item
]


def get_operation(operation_id):
    return next(item for item in OPERATIONS + UNLISTED_OPERATIONS if item.id == operation_id)


def list_operations(*accesses):
    return [operation for operation in OPERATIONS if operation.access in accesses]


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.id)
