"""Search for the patterns of `data/cues/` in review text, with negation and exceptions."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any

from dinewick.analysis.mentions import Mention
from dinewick.analysis.suggestions.data_files import load_directory

_GAP = r"(?:[^\w'.!?\n]+[\w']+){0,6}?[^\w.!?\n]+"
_MACRO = re.compile(r"(?<!\?P)<(\w+)>")
_SENTENCE_END = re.compile(r"[!?\n]|\.(?!\d)")
_BARE_CONTRACTION = re.compile(
    r"\b(was|were|is|are|do|does|did|has|have|had|could|would|should|ca|wo)nt\b"
)
# These bounds keep the cost of one match independent of the text's length.
_SENTENCE_RADIUS = 160
_NEGATION_RADIUS = 40
_REQUIREMENT_RADIUS = 160


@dataclass(frozen=True, slots=True)
class Cue:
    pattern: re.Pattern[str]
    exception: re.Pattern[str] | None
    requirement: re.Pattern[str] | None
    negation: re.Pattern[str] | None

    def find_matches(self, text: str) -> Iterator[re.Match[str]]:
        """Yield the matches in normalised `text` that are neither negated nor excepted."""
        for match in self.pattern.finditer(text):
            start = match.start()
            if self.negation and self.negation.search(
                text, max(0, start - _NEGATION_RADIUS), start
            ):
                continue
            if self.exception and self.exception.search(get_sentence(text, start)):
                continue
            if not self.requirement or self.requirement.search(
                text, max(0, start - _REQUIREMENT_RADIUS), match.end() + _REQUIREMENT_RADIUS
            ):
                yield match

    def search(self, text: str) -> re.Match[str] | None:
        # Most cues do not occur, and a plain search is cheaper than starting the generator.
        return next(self.find_matches(text), None) if self.pattern.search(text) else None


def normalise_text(text: str) -> str:
    """Return `text` as cues expect it: lower case, single spaces, "wasn't" for "wasnt"."""
    text = re.sub(r"[^\S\n]+", " ", text.lower().replace("’", "'").replace("´", "'"))
    return _BARE_CONTRACTION.sub(r"\1n't", text)


def locate_mention(text: str, mention: Mention) -> int:
    """Return the index of the quotation of `mention` in normalised `text`, or 0 if it is absent."""
    return max(0, text.find(normalise_text(mention.quotation)))


def get_sentence(text: str, index: int) -> str:
    """Return the sentence of `text` that contains `index`."""
    after = _SENTENCE_END.split(text[index : index + _SENTENCE_RADIUS], maxsplit=1)[0]
    return _get_text_before(text, index) + after


def get_sentence_start(text: str, index: int) -> str:
    """Return the sentence that contains `index`, up to the end of the word at `index`."""
    return _get_text_before(text, index) + text[index : index + _NEGATION_RADIUS].split(" ")[0]


def get_following_text(text: str, index: int) -> str:
    """Return the start of the sentence after the one that contains `index`, with a space first."""
    sentences = _SENTENCE_END.split(text[index : index + _SENTENCE_RADIUS])[1:]
    return " " + next(filter(str.strip, sentences), "")[:_NEGATION_RADIUS]


def _get_text_before(text: str, index: int) -> str:
    return _SENTENCE_END.split(text[max(0, index - _SENTENCE_RADIUS) : index])[-1]


def has_cue(name: str, text: str) -> bool:
    """Return whether the English cue `name` holds in normalised `text`."""
    return load_cue("en", name).search(text) is not None


def has_quoted_cue(name: str, mention: Mention) -> bool:
    """Return whether the English cue `name` holds in the quotation of `mention`."""
    return has_cue(name, normalise_text(mention.quotation))


def follows_cue(name: str, text: str, index: int) -> bool:
    """Return whether the English cue `name` ends at the last word before `index` in `text`."""
    preceding_text = text[max(0, index - _NEGATION_RADIUS) : index].rstrip(" ")
    return load_cue("en", name).pattern.search(preceding_text) is not None


def starts_with_cue(name: str, text: str) -> bool:
    """Return whether normalised `text` starts with the English cue `name`."""
    return load_cue("en", name).pattern.match(text) is not None


@cache
def load_cue_tables(language: str) -> Mapping[str, Any]:
    return load_directory(f"cues/{language}")


@cache
def load_cue(language: str, name: str) -> Cue:
    return _compile_cue(language, load_cue_tables(language)[name])


@cache
def load_cue_group(language: str, group: str, field: str = "match") -> Mapping[str, Cue]:
    """Return the cues in `field` ("match" or "possible") of the tables `[group.*]`, in order."""
    tables = load_cue_tables(language).get(group, {})
    return {
        name: _compile_cue(language, table, field)
        for name, table in tables.items()
        if field in table
    }


def _compile_cue(language: str, table: Mapping[str, Any], field: str = "match") -> Cue:
    tables = load_cue_tables(language)

    def compile_alternatives(alternatives: list[str]) -> re.Pattern[str]:
        source = _MACRO.sub(lambda macro: tables["macros"][macro[1]], "|".join(alternatives))
        return re.compile(rf"\b(?=\w|')(?:{source.replace(' ... ', _GAP)})\b")

    return Cue(
        pattern=compile_alternatives(table[field]),
        exception=compile_alternatives(table["unless"]) if "unless" in table else None,
        requirement=compile_alternatives(table["requires"]) if "requires" in table else None,
        negation=re.compile(tables["negation"]) if field == "match" else None,
    )
