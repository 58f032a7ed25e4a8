"""The OpenAPI document. `python -m money_habits_server.contract > openapi.json` writes it."""

import json
from typing import Any

from litestar import Litestar
from litestar.openapi import OpenAPIConfig
from litestar.openapi.spec import Components, SecurityScheme

from money_habits_server.access import Call
from money_habits_server.app import build_routers

_ERROR_REPLY = {
    "description": "A refusal or a failure, named by its code.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
}


def describe_api() -> dict[str, Any]:
    bearer = SecurityScheme(type="http", scheme="bearer", bearer_format="JWT")
    config = OpenAPIConfig(
        title="Money Habits server",
        version="1",
        use_handler_docstrings=True,
        components=Components(security_schemes={"accessToken": bearer}),
        path="/schema",
    )
    app = Litestar(build_routers(), request_class=Call, openapi_config=config)
    document = app.openapi_schema.to_schema()
    # Litestar describes its own error body, which this server never sends.
    for path in document["paths"].values():
        for operation in path.values():
            operation["responses"].pop("400", None)
            operation["responses"].pop("503", None)
            operation["responses"]["default"] = _ERROR_REPLY
    return document


if __name__ == "__main__":
    print(json.dumps(describe_api(), indent=2))
