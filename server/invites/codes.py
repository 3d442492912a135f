import re
import secrets

# Omits the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 12
CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")
# Whitespace, the hyphen, and the dashes that keyboards substitute for it.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_code(text: str) -> str | None:
    """Return the code in `text`, ignoring letter case and separators, or None if it is invalid."""
    code = SEPARATOR_PATTERN.sub("", text).upper()
    return code if CODE_PATTERN.fullmatch(code) else None


def format_code(code: str) -> str:
    return f"{code[:4]}-{code[4:8]}-{code[8:]}"
