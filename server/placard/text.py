"""Text normalization shared by indexes, queries and identity matching."""

import re
import unicodedata

APOSTROPHES = re.compile("['’‘`´ʼ]")  # noqa: RUF001
COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
WORDS = re.compile(r"[^\W_]+")


def normalize_text(text: str) -> str:
    """Return the lower-case words of `text` without accents or apostrophes, with & as "and"."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHES.sub("", text)).casefold()
    return " ".join(WORDS.findall(COMBINING_ACCENTS.sub("", decomposed).replace("&", " and ")))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
