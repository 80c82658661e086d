"""Normalizes addresses and codes as people type or paste them."""

import unicodedata

from email_validator import EmailNotValidError, ValidatedEmail, validate_email

from dewcode.errors import ApiError, ErrorCode

# Zero-width and direction marks, which come with text copied from contacts and mail.
FORMAT_CHARACTER_CATEGORY = "Cf"
# A mail header decodes what follows this prefix, which would change the recipient.
ENCODED_WORD_PREFIX = "=?"


def parse_address(typed_address: str) -> ValidatedEmail:
    address = _normalize_characters(typed_address).lower()
    error = ApiError(ErrorCode.INVALID_EMAIL, "email is not a valid address")
    if ENCODED_WORD_PREFIX in address:
        raise error
    try:
        return validate_email(address, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        raise error from None


def normalize_code(typed_code: str) -> str:
    return _normalize_characters(typed_code).replace("-", "")


def _normalize_characters(text: str) -> str:
    """Convert full-width characters to ASCII, and remove whitespace and invisible characters."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and unicodedata.category(character) != FORMAT_CHARACTER_CATEGORY
    )
