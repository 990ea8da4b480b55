"""Tokenisation: text to tokens, and tokens to normalised words."""

import re
import unicodedata
from collections.abc import Mapping

TOKEN_PATTERN = re.compile(
    r"""
    (?![ ])(?:                                      # a space fails at once, for speed
    [A-Za-z]+(?=[ ,]) | ,                           # the common cases, for speed
    | \b(?i:st|mrs?|dr|ave|approx|esp|o\.k)\.       # an abbreviation
    | [^\W\d_]+(?:['’‘`´][^\W\d_]+)*                  # a word, with its contraction
    | <[a-z_]+>                                     # a number class, in a data file
    | \d{1,2}(?:\.\d)?(?:\ ?/\ ?|\ out\ of\ )(?:10|5)\b  # a rating
    | [$£€]?\d+(?:[.,:]\d+)?[$£€]?                  # a number or an amount of money
    | \.{2,} | -{2,} | \n
    | (?<!\w)- | -(?!\w)                            # a dash, but no hyphen
    | [^\w\s'’‘`´*\-\ufe0f\U0001f3fb-\U0001f3ff]    # punctuation or an emoji
    )
    """,
    re.VERBOSE,
)
_RATING_PATTERN = re.compile(r"([\d.]+) ?(?:/|out of) ?(\d+)")
_TYPOGRAPHY = str.maketrans("’‘`´“”„", "''''\"\"\"")
_CONTRACTIONS = {
    "n't": "not",
    "'re": "are",
    "'ve": "have",
    "'ll": "will",
    "'d": "would",
    "'m": "am",
}
_LARGEST_SMALL_NUMBER = 10


def normalise_token(token: str, spellings: Mapping[str, str]) -> list[str]:
    """Return the lower-case, unaccented words of `token`: "Isn't" gives ["is", "not"]."""
    decomposed = unicodedata.normalize("NFKD", token.translate(_TYPOGRAPHY)).lower()
    word = "".join(character for character in decomposed if not unicodedata.combining(character))
    if word in spellings:
        return spellings[word].split()
    if any(character.isdecimal() for character in token):
        return [_classify_number(word)]
    for suffix, expansion in _CONTRACTIONS.items():
        if word.endswith(suffix):
            return [word.removesuffix(suffix), expansion]
    return ["..." if word.startswith("..") else word.removesuffix("'s")]


def _classify_number(number: str) -> str:
    if rating := _RATING_PATTERN.fullmatch(number):
        share = float(rating[1]) / float(rating[2])
        if share >= 0.7:
            return "<high_rating>"
        return "<low_rating>" if share < 0.5 else "<middle_rating>"
    if number.strip("$£€") != number:
        return "<money>"
    if number == "5":
        return "<five>"
    whole_part = re.split("[.,:]", number)[0]
    return "<few>" if float(whole_part) <= _LARGEST_SMALL_NUMBER else "<many>"
