"""People's names: which words are given names, and how to address a reviewer."""

import re
import tomllib
import unicodedata
from pathlib import Path

_DOCUMENT = tomllib.loads(Path(__file__).with_name("names.toml").read_text("utf-8"))
_WORD_LISTS = {key: frozenset(words.split()) for key, words in _DOCUMENT.items()}
NON_STAFF_WORDS = _WORD_LISTS["non_staff_words"]
_GIVEN_NAMES = _WORD_LISTS["given_names"]
_FAMILY_NAMES_WRITTEN_FIRST = _WORD_LISTS["family_names_written_first"]
_GIVEN_NAMES_USED_AS_FAMILY_NAMES = _WORD_LISTS["given_names_used_as_family_names"]
_NON_NAME_WORDS = _WORD_LISTS["non_name_words"]
_BUSINESS_WORDS = _WORD_LISTS["business_words"]
_TITLES = _WORD_LISTS["titles"]

_MAX_WORD_COUNT = 5
_NICKNAME = re.compile(r"\([^()]*\)|“[^“”]*”|\"[^\"]*\"")
_HANDLE = re.compile(r"[\d_@/]|\w{2}\.\w{2}")
_WORD = re.compile(r"&|[^\W\d_]+(?:[-'’][^\W\d_]+)*")
_LATIN_NAME = re.compile(r"(?=.*[aeiouy])[a-z][a-z'’-]{1,14}")
_COMMON_NOUN_SUFFIX = re.compile(
    r"(?:\w{3}ing|tions?|ics|(?<!q[uv])ists?|ness|ment|ous|ful|less|['’]s)$"
)
_KOREAN_SYLLABLE = f"(?:{'|'.join(_DOCUMENT['korean_syllables'].split())})"
_KOREAN_GIVEN_NAME = re.compile(f"{_KOREAN_SYLLABLE}-?{_KOREAN_SYLLABLE}")
_INSULT = re.compile("|".join(_DOCUMENT["insults"].split()))
_CONJUNCTIONS = frozenset({"&", "and", "und", "et", "y"})


def get_greeting_names(display_name: str | None) -> tuple[str, ...]:
    """Return one name, two for a couple, or none if `display_name` has no usable given name."""
    text = _NICKNAME.sub(" ", unicodedata.normalize("NFKC", display_name or ""))
    words = _WORD.findall(text)
    if _HANDLE.search(text) or not 0 < len(words) <= _MAX_WORD_COUNT:
        return ()
    keys = [_fold(word) for word in words]
    if _BUSINESS_WORDS.intersection(keys) or any(map(is_insult, words)):
        return ()
    if keys[0] in _TITLES:
        # A single word after a title is a family name: "Mrs Grace".
        has_given_name = len(keys) > 2 and keys[1] in _GIVEN_NAMES
        return (_capitalise(words[1]),) if has_given_name else ()
    if len(keys) > 2 and keys[1] in _CONJUNCTIONS:
        is_couple = keys[0] in _GIVEN_NAMES and keys[2] in _GIVEN_NAMES
        return (_capitalise(words[0]), _capitalise(words[2])) if is_couple else ()
    if text.lstrip().startswith(f"{words[0]},") and len(words) > 1 and is_given_name(words[1]):
        return (_capitalise(words[1]),)
    name = _select_given_name(words, keys)
    return (name,) if name else ()


def is_given_name(word: str) -> bool:
    return _fold(word).split("-")[0] in _GIVEN_NAMES


def is_insult(word: str) -> bool:
    return not is_given_name(word) and _INSULT.fullmatch(_fold(word).replace("-", "")) is not None


def _select_given_name(words: list[str], keys: list[str]) -> str | None:
    if len(words) > 1 and _is_family_name_first(words, keys):
        given_name = next((word for word in words[1:] if is_given_name(word)), None)
        if given_name and keys[0] not in _GIVEN_NAMES:
            return _capitalise(given_name)
        # The whole name is polite in either order: "Li Wen".
        return " ".join(map(_capitalise, words)) if all(len(key) > 1 for key in keys) else None
    if is_given_name(words[0]) or _resembles_full_name(words, keys):
        return _capitalise(words[0])
    return None


def _is_family_name_first(words: list[str], keys: list[str]) -> bool:
    if keys[0] in _FAMILY_NAMES_WRITTEN_FIRST:
        return True
    if keys[0] in ("kim", "lee") and _KOREAN_GIVEN_NAME.fullmatch("".join(keys[1:])):
        return True
    # "DUPONT Marie"
    return (
        words[0].isupper() and len(keys[0]) > 2 and words[1].istitle() and keys[1] in _GIVEN_NAMES
    )


def _resembles_full_name(words: list[str], keys: list[str]) -> bool:
    """Decide whether a first word that is not in the list of given names is one nevertheless."""
    return (
        len(words) > 1
        and len(keys[0]) > 2
        and bool(_LATIN_NAME.fullmatch(keys[0]))
        and not (words[0].isupper() and not words[1].isupper())
        and not _NON_NAME_WORDS.intersection(keys)
        and not any(_COMMON_NOUN_SUFFIX.search(key) for key in keys)
        and (keys[-1] not in _GIVEN_NAMES or keys[-1] in _GIVEN_NAMES_USED_AS_FAMILY_NAMES)
    )


def _fold(word: str) -> str:
    """Return `word` in lower case and without diacritics."""
    decomposed = unicodedata.normalize("NFD", word.lower())
    unmarked = "".join(char for char in decomposed if not unicodedata.combining(char))
    return unmarked.translate(str.maketrans("łøđıß", "lodis"))


def _capitalise(word: str) -> str:
    """Capitalise `word`, keeping deliberate mixed case such as "DeShawn"."""
    return word if word[0].isupper() and not word.isupper() else word.title()
