"""Holder lookup by code, or by prefixes of the words in a name."""

import re
import sys
import unicodedata
from itertools import pairwise
from uuid import UUID

from sqlalchemy import func, select

from dinewick.core.pagination import Page, paginate
from dinewick.loyalty.codes import normalize_code
from dinewick.loyalty.models import CardHolder, HolderNameWord

# Normalisation can expand text, and an index entry has a size limit.
MAX_NORMALIZED_LENGTH = 200

# Letters that have no Unicode decomposition.
_BASE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
)
_APOSTROPHE = re.compile("['’‘ʼ`]")
_WORD = re.compile(r"[^\W_]+")

_HOLDER_COLUMNS = (
    CardHolder.id,
    CardHolder.location_id,
    CardHolder.code,
    CardHolder.name,
    CardHolder.stamps,
    CardHolder.rewards_available,
    CardHolder.push_enabled,
    CardHolder.last_stamped_at,
    CardHolder.created_at,
)


def build_name_words(holder: CardHolder) -> list[HolderNameWord]:
    """Return the holder's search rows. "O'Brien" is indexed as "obrien", "o" and "brien"."""
    separate_words = _split_words(_APOSTROPHE.sub(" ", holder.name))
    words = dict.fromkeys([*_split_words(holder.name), *separate_words])
    return [
        HolderNameWord(
            holder_id=holder.id,
            location_id=holder.location_id,
            word=word,
            previous_word=previous_word,
            sort_name=" ".join(words),
        )
        for previous_word, word in pairwise(["", *sorted(words)])
    ]


def list_holders(
    location_id: UUID, code: str | None, name: str | None, cursor: str | None, limit: int
) -> Page:
    if code is None and name:
        return _search_names(location_id, name, cursor, limit)
    statement = select(*_HOLDER_COLUMNS).where(CardHolder.location_id == location_id)
    if code is not None:
        statement = statement.where(CardHolder.code == normalize_code(code))
    return paginate(statement, (CardHolder.created_at, CardHolder.id), cursor, limit)


def _search_names(location_id: UUID, name: str, cursor: str | None, limit: int) -> Page:
    prefixes = _split_words(name)
    if not prefixes:
        return Page([], next_cursor=None)
    # The longest prefix is usually the most selective, so it gives the index range.
    longest_prefix, *other_prefixes = sorted(prefixes, key=len, reverse=True)
    sort_columns = (HolderNameWord.word, HolderNameWord.sort_name, HolderNameWord.holder_id)
    statement = (
        select(*_HOLDER_COLUMNS, *sort_columns)
        .join_from(HolderNameWord, CardHolder)
        .where(
            HolderNameWord.location_id == location_id,
            # A range instead of LIKE, which a prepared statement cannot serve from an index.
            HolderNameWord.word >= longest_prefix,
            HolderNameWord.word < longest_prefix + chr(sys.maxunicode),
            HolderNameWord.previous_word < longest_prefix,
        )
    )
    for prefix in other_prefixes:
        # `sort_name` is in the index, so rows that fail this filter cost no table access.
        statement = statement.where(func.strpos(" " + HolderNameWord.sort_name, f" {prefix}") > 0)
    return paginate(statement, sort_columns, cursor, limit, is_descending=False)


def _split_words(text: str) -> list[str]:
    """Return the words in lower case, without accents or apostrophes."""
    decomposed = unicodedata.normalize("NFKD", _APOSTROPHE.sub("", text)).casefold()
    unmarked = "".join(each for each in decomposed if unicodedata.category(each)[0] != "M")
    return _WORD.findall(unmarked.translate(_BASE_LETTERS)[:MAX_NORMALIZED_LENGTH])
