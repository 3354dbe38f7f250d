from placard.openapi import DOCUMENT_PATH, render_document


def test_committed_document_is_current():
    committed_document = DOCUMENT_PATH.read_text(encoding="utf-8")

    assert committed_document == render_document(), "Run `python -m placard.openapi`."
