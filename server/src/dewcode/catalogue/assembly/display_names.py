"""Turns CosIng's upper-case names into display names and ids."""

import hashlib
import re
import unicodedata
from functools import cache

MAX_ID_LENGTH = 120
ID_DIGEST_LENGTH = 8

ABBREVIATION_PATTERN = re.compile(
    "AMP|AMPD|ATP|BHA|BHT|CHDM|CI|DATEM|DBM|DEA|DEDM|DIPA|DL|DM|DMAPA|DMDM|DMHF|DMPA|DMSO|DNA|DVB"
    "|EDTA|EDTHP|EDTMP|FCF|HC|HDI|HEA|HEDTA|HEMA|HIV|HPMA|II|III|IPDI|IV|MDI|MDM|MEA|MEK|MIBK"
    "|MIPA|NADH|NTA|PABA|PCA|PEG|PEI|PG|PMMA|PNA|PPG|PTFE|PVM|PVP|RNA|SD|SE|SMDI|SP|TAED|TBHQ|TDI|TIPA"
    "|TMDI|TMHDI|TMP|UV|VA|VP"
)
SPECIAL_CASE_WORDS = {
    "AND": "and",
    "HBR": "HBr",
    "HCL": "HCl",
    "OF": "of",
    "OR": "or",
    "RH": "rh",
    "SH": "sh",
    "SR": "sr",
}
WORD_PATTERN = re.compile(r"[^\W\d_]+(?:'S\b)?")
# Locants ("p-Anisic Acid") and the suffixes of systematic names ("Hex-3-enol").
# After a number, O is an oxygen atom ("3-O-Ethyl").
LOWER_CASE_PATTERN = re.compile(
    r"(?<!\d-)\b[MOP](?=-)|\bT(?=-Butyl)|(?<=\d-)(?:En[a-z]*|Ol|One|Yl)\b"
)
# Abbreviations that are also words (triethanolamine, maleic anhydride), and ceramide types.
UPPER_CASE_PATTERN = re.compile(r"\bTea(?=-)|\bMa\b(?!-Yuen)|(?<=Ceramide )[A-Z][a-z]{1,2}\b")


@cache
def format_word(word: str) -> str:
    if ABBREVIATION_PATTERN.fullmatch(word):
        return word
    return SPECIAL_CASE_WORDS.get(word, word.capitalize())


def format_display_name(name: str) -> str:
    """Return `name` in the case that labels use, such as "PEG-100 Stearate"."""
    display_name = WORD_PATTERN.sub(lambda match: format_word(match[0]), name.upper())
    display_name = LOWER_CASE_PATTERN.sub(lambda match: match[0].lower(), display_name)
    return UPPER_CASE_PATTERN.sub(lambda match: match[0].upper(), display_name)


def create_ingredient_id(name: str) -> str:
    """Return the slug of `name`. A digest keeps the truncated slugs of long names distinct."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    slug = re.sub(r"[^a-z0-9]+", "-", ascii_name.lower()).strip("-")
    if len(slug) <= MAX_ID_LENGTH:
        return slug
    digest = hashlib.sha256(slug.encode()).hexdigest()[:ID_DIGEST_LENGTH]
    return f"{slug[: MAX_ID_LENGTH - ID_DIGEST_LENGTH - 1].rstrip('-')}-{digest}"
