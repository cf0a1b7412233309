"""Prints the API's OpenAPI document. It needs no database."""

import json

from app.main import app

if __name__ == "__main__":
    print(json.dumps(app.openapi(), indent=2))
