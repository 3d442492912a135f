"""Text normalization. test/vectors/text.json pins it to the app's src/utils/text.js."""

import re
import unicodedata

SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")
CONTROL_PATTERN = re.compile(r"\r\n|[\x00-\x1f\x7f-\x9f\u2028\u2029]")
# JavaScript counts the byte order mark U+FEFF as whitespace, and Python does not.
OUTER_WHITESPACE_PATTERN = re.compile(r"^[\s\ufeff]+|(?<![\s\ufeff])[\s\ufeff]+$")
VISIBLE_PATTERN = re.compile(r"[^\s\ufeff\u200b-\u200f\u2060]")


def normalize_text(text: str) -> str:
    """Return `text` as one trimmed NFC line, or "" if nothing in it is visible."""
    line = CONTROL_PATTERN.sub(" ", SURROGATE_PATTERN.sub("\ufffd", text))
    line = OUTER_WHITESPACE_PATTERN.sub("", unicodedata.normalize("NFC", line))
    return line if VISIBLE_PATTERN.search(line) else ""
