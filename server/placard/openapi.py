"""Writes server/openapi.json without a database: `python -m placard.openapi`."""

import json
from pathlib import Path

from placard.main import app

DOCUMENT_PATH = Path(__file__).parents[1] / "openapi.json"


def render_document() -> str:
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    DOCUMENT_PATH.write_text(render_document(), encoding="utf-8")
