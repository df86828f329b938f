import secrets
import unicodedata

INVITE_CODE_LENGTH = 8
# Excludes the look-alike characters 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Returns `text` in upper case and half width, without spaces, hyphens or other separators."""
    characters = unicodedata.normalize("NFKC", text).upper()
    return "".join(character for character in characters if character.isalnum())
