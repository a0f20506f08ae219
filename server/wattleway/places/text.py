"""Text normalisation. The index and the query share it, so that their words compare equal."""

import re
import unicodedata
from collections.abc import Sequence

STOP_WORDS = frozenset({"and", "at", "in", "near", "of", "on", "the"})

ABBREVIATIONS = {
    "av": "avenue",
    "ave": "avenue",
    "bch": "beach",
    "blvd": "boulevard",
    "boulevarde": "boulevard",
    "bvd": "boulevard",
    "cct": "circuit",
    "center": "centre",
    "ck": "creek",
    "cl": "close",
    "cr": "crescent",
    "cres": "crescent",
    "crt": "court",
    "ct": "court",
    "ctr": "centre",
    "dr": "drive",
    "esp": "esplanade",
    "gdns": "gardens",
    "gr": "grove",
    "gt": "great",
    "harbor": "harbour",
    "hts": "heights",
    "hwy": "highway",
    "jct": "junction",
    "jn": "junction",
    "ln": "lane",
    "maccas": "mcdonalds",
    "mt": "mount",
    "nth": "north",
    "pde": "parade",
    "pk": "park",
    "pkwy": "parkway",
    "pl": "place",
    "pt": "point",
    "rd": "road",
    "sq": "square",
    "st": "street",
    "sth": "south",
    "stn": "station",
    "tce": "terrace",
    "uni": "university",
    "woolies": "woolworths",
}

# Apostrophes (straight, curly, modifier and backtick) and combining accents.
_DELETED_CHARACTERS = re.compile("['`\u2018\u2019\u02bc\u0300-\u036f]")
_STATE_NAME = re.compile(r"\b(new\W+south\W+wales|n\.s\.w)\b")
# Every search already ranks by distance, and "me" would match "Merrylands".
_PROXIMITY_SUFFIX = re.compile(r"\s(near\s+me|nearby)\W*$")
_WORD = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Return lower-case alphanumeric words. Stop words stay only when there is no other word."""
    folded_text = _DELETED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())
    words = _WORD.findall(_STATE_NAME.sub("nsw", _PROXIMITY_SUFFIX.sub("", folded_text)))
    return [word for word in words if word not in STOP_WORDS] or words


def expand_abbreviations(words: Sequence[str]) -> list[str]:
    return [
        "saint" if index == 0 and word == "st" else ABBREVIATIONS.get(word, word)
        for index, word in enumerate(words)
    ]


def normalize_name(name: str) -> str:
    """Return the form in which names are compared: "St John's Rd" gives "saint johns road"."""
    return " ".join(expand_abbreviations(split_words(name)))


def list_phrases(words: Sequence[str], max_word_count: int = 6) -> list[str]:
    """Return every run of consecutive words, in the form of `normalize_name`."""
    return [
        " ".join(expand_abbreviations(words[start:end]))
        for start in range(len(words))
        for end in range(start + 1, min(start + max_word_count, len(words)) + 1)
    ]
