import functools
import re

import jsonschema
from drf_spectacular.generators import SchemaGenerator
from rest_framework.test import APIClient

FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"


@functools.cache
def get_openapi_schema():
    return SchemaGenerator().get_schema(public=True)


def find_operation(method, path):
    for template, operations in get_openapi_schema()["paths"].items():
        if re.fullmatch(re.sub(r"\{\w+\}", "[^/]+", template), path):
            return operations.get(method.lower())
    return None


def validate_response(operation, response):
    responses = operation["responses"]
    status = str(response.status_code)
    declared_response = responses.get(status) or responses.get(f"{status[0]}XX")
    assert declared_response, f"{operation['operationId']} does not declare status {status}"

    if "content" not in declared_response:
        assert response.content == b""
        return
    body_schema = declared_response["content"]["application/json"]["schema"]
    jsonschema.Draft202012Validator(
        {**body_schema, "components": get_openapi_schema()["components"]},
        format_checker=jsonschema.FormatChecker(["date", "uuid"]),
    ).validate(response.json())


class SchemaValidatingClient(APIClient):
    """Fails the test if a response differs from the OpenAPI schema of its operation."""

    def set_access_token(self, access_token):
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")

    def request(self, **environ):
        response = super().request(**environ)
        operation = find_operation(environ["REQUEST_METHOD"], environ["PATH_INFO"])
        if operation is None:
            assert response.status_code in {401, 404, 405}, "The schema lacks this operation"
        else:
            validate_response(operation, response)
        return response


def get_error(response):
    """Returns the status and the error code of `response`."""
    return response.status_code, response.json()["code"]
