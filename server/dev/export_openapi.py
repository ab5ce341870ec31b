"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.providers import create_dev_runtime
from dev.settings import DevSettings
from larkline.application import create_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    document = create_app(create_dev_runtime(DevSettings())).openapi()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
