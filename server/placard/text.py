"""Text normalization shared by indexes, queries and identity matching."""

import re
import string
import unicodedata
from functools import lru_cache

APOSTROPHES = "'’‘‛`´ʼʻʹ′＇"  # noqa: RUF001
# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans(
    dict(zip("øłđðħıŧŋ", "olddhitn", strict=True)) | {"æ": "ae", "œ": "oe", "þ": "th"}
)
# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the marks of emoji.
# Other combining marks, such as Indic vowel signs, distinguish words and are kept.
OPTIONAL_MARKS = re.compile(
    "[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\u20d0-\u20ff\ufe00-\ufe0f]"
)
# Kana, Han and Hangul, in which spaces do not reliably separate words.
CJK_CHARACTER = re.compile(
    "[\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3\U00020000-\U0003ffff][\u3099\u309a]*"
)
ASCII_SEPARATORS = string.punctuation.encode() + bytes([*range(32), 127])
SEPARATORS_TO_SPACES = bytes.maketrans(ASCII_SEPARATORS, b" " * len(ASCII_SEPARATORS))

ORDINAL_NUMBER = re.compile(r"(\d+)(?:st|nd|rd|th)")
ORDINAL_WORDS = (
    *("first", "second", "third", "fourth", "fifth", "sixth"),
    *("seventh", "eighth", "ninth", "tenth", "eleventh", "twelfth"),
)
ADDRESS_ABBREVIATIONS = {
    # "St" abbreviates both, so the three spellings are one word.
    "street": "st",
    "saint": "st",
    "av": "ave",
    "avenue": "ave",
    "boulevard": "blvd",
    "center": "ctr",
    "centre": "ctr",
    "circle": "cir",
    "court": "ct",
    "crescent": "cres",
    "drive": "dr",
    "expressway": "expy",
    "fort": "ft",
    "freeway": "fwy",
    "gardens": "gdns",
    "heights": "hts",
    "highway": "hwy",
    "lane": "ln",
    "mount": "mt",
    "parkway": "pkwy",
    "place": "pl",
    "plaza": "plz",
    "road": "rd",
    "square": "sq",
    "suite": "ste",
    "terrace": "ter",
    "trail": "trl",
    "turnpike": "tpke",
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "northeast": "ne",
    "northwest": "nw",
    "southeast": "se",
    "southwest": "sw",
} | {word: str(number) for number, word in enumerate(ORDINAL_WORDS, start=1)}


def normalize_text(text: str) -> str:
    """Return the lower-case words of `text` without accents or apostrophes, with & as "and".

    Each Chinese, Japanese or Korean character is one word.
    """
    if not text.isascii():
        folded = unicodedata.normalize("NFC", "".join(map(_fold_character, text)))
        text = CJK_CHARACTER.sub(r" \g<0> ", folded)
    # bytes.translate is several times faster than str.translate, and leaves UTF-8 sequences alone.
    encoded = text.lower().replace("&", " and ").encode()
    return " ".join(encoded.translate(SEPARATORS_TO_SPACES, delete=b"'`").decode().split())


def normalize_address(text: str) -> str:
    """Return `normalize_text(text)` with one spelling per address word: "w 5 st"."""
    return " ".join(map(abbreviate_address_word, normalize_text(text).split()))


def abbreviate_address_word(word: str) -> str:
    """Return the short form of the normalized `word`: "st" for "street", "5" for "fifth"."""
    if word[0].isdigit() and (ordinal := ORDINAL_NUMBER.fullmatch(word)):
        return ordinal[1]
    return ADDRESS_ABBREVIATIONS.get(word, word)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


@lru_cache(maxsize=16_384)
def _fold_character(character: str) -> str:
    """Return `character` as unaccented letters or digits, a separator, or an empty string."""
    category = unicodedata.category(character)
    if character in APOSTROPHES or category == "Cf":
        return ""
    decomposed = unicodedata.normalize("NFKD", character)
    # The category is tested before decomposition, which turns symbols such as ™ into letters.
    if category[0] not in "LMN":
        return "&" if decomposed == "&" else " "
    if "\N{FRACTION SLASH}" in decomposed:
        return " " + decomposed.replace("\N{FRACTION SLASH}", " ") + " "
    return OPTIONAL_MARKS.sub("", decomposed.casefold()).translate(LETTER_REPLACEMENTS)
