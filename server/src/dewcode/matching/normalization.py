"""Folds label text and catalogue names to keys, so that equal names have equal keys."""

import re
import sys
import unicodedata
from functools import lru_cache

from opencc import OpenCC

UNREADABLE_CHARACTER = "\ufffd"
MAY_CONTAIN_SIGN = "±"
# Stands for "0%", which negates like "without".
ZERO_PERCENT_SIGN = "∅"
# Sorts after every key character.
LAST_CHARACTER = chr(sys.maxunicode)
CHARACTER_CACHE_SIZE = 16_384

# In each pair, the first character is replaced by the second.
LATIN_LOOK_ALIKES = "il 1l ıl łl 0o øo"
CYRILLIC_LOOK_ALIKES = "аa вb еe кk мm нh оo рp сc тt уy хx іl"
KANA_LOOK_ALIKES = "力カ 一ー 口ロ 工エ 二ニ 卜ト 夕タ 八ハ 才オ 千チ へヘ りリ"
SMALL_KANA = "ァア ィイ ゥウ ェエ ォオ ッツ ャヤ ュユ ョヨ"
TAIWANESE_CHEMICAL_CHARACTERS = "醯酰 矽硅 萃提"
# Korean transliterates "th" and "s" in two ways each: 메칠 and 메틸, 애씨드 and 애시드.
KOREAN_CONSONANTS = "\u110e\u1110 \u110a\u1109"
CHARACTER_FOLDS = {
    ord(pair[0]): pair[1]
    for pairs in (
        LATIN_LOOK_ALIKES,
        CYRILLIC_LOOK_ALIKES,
        KANA_LOOK_ALIKES,
        SMALL_KANA,
        TAIWANESE_CHEMICAL_CHARACTERS,
        KOREAN_CONSONANTS,
    )
    for pair in pairs.split()
} | str.maketrans({"α": "alpha", "β": "beta", "γ": "gamma", "æ": "ae", "œ": "oe"})

# The jamo that Korean's long "i" adds (다이 and 디), and the ending of "extract" that Taiwan omits.
OPTIONAL_CHARACTERS = re.compile("\u1161\u110b(?=\u1175)|(?<=提取)[物液]")

SYLLABIC_CHARACTER = re.compile("[\u3040-\u9fff]")
LETTERS_PER_SYLLABIC_CHARACTER = 3

TRADITIONAL_TO_SIMPLIFIED = OpenCC("t2s")


@lru_cache(maxsize=CHARACTER_CACHE_SIZE)
def fold_character(character: str) -> str:
    """Return the key characters of `character`: none for punctuation, jamo for Hangul."""
    if character in (UNREADABLE_CHARACTER, MAY_CONTAIN_SIGN, ZERO_PERCENT_SIGN):
        return character
    is_footnote_number = character.isdigit() and not character.isdecimal()
    if is_footnote_number or not character.isalnum():
        return ""
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    letters = "".join(filter(str.isalnum, decomposed))
    simplified: str = TRADITIONAL_TO_SIMPLIFIED.convert(letters)
    return simplified.translate(CHARACTER_FOLDS)


def build_key(text: str) -> str:
    return OPTIONAL_CHARACTERS.sub("", "".join(map(fold_character, text)))


def build_key_offsets(text: str) -> list[int]:
    """Return, for each character of `build_key(text)`, the index in `text` that produced it."""
    folds = [fold_character(character) for character in text]
    offsets = [offset for offset, fold in enumerate(folds) for _ in fold]
    removed_indexes = {
        index
        for match in OPTIONAL_CHARACTERS.finditer("".join(folds))
        for index in range(*match.span())
    }
    return [offset for index, offset in enumerate(offsets) if index not in removed_indexes]


def expand_key(key: str) -> str:
    """Repeat each kana and ideograph, which tells as much as several Latin letters."""
    return SYLLABIC_CHARACTER.sub(lambda match: match[0] * LETTERS_PER_SYLLABIC_CHARACTER, key)


def measure_key(key: str) -> int:
    return len(key if key.isascii() else expand_key(key))
