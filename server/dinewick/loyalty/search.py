"""Holder lookup by code, or by prefixes of the words in a name."""

import re
import sys
import unicodedata
from itertools import pairwise
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from dinewick.core.pagination import Page, paginate
from dinewick.loyalty.codes import normalize_code
from dinewick.loyalty.models import CardHolder, HolderNameWord

# Normalisation can expand text, and an index entry has a size limit.
MAX_NORMALIZED_LENGTH = 200
MAX_QUERY_WORD_COUNT = 5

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
    joined_words = _split_words(holder.name)
    separate_words = _split_words(_APOSTROPHE.sub(" ", holder.name))
    return [
        HolderNameWord(
            holder_id=holder.id,
            location_id=holder.location_id,
            word=word,
            previous_word=previous_word,
            sort_name=" ".join(joined_words),
        )
        for previous_word, word in pairwise(["", *sorted({*joined_words, *separate_words})])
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
    # The longest prefix is usually the most selective, so it gives the index range.
    prefixes = sorted(_split_words(name), key=len, reverse=True)[:MAX_QUERY_WORD_COUNT]
    if not prefixes:
        return Page([], next_cursor=None)
    sort_columns = (HolderNameWord.word, HolderNameWord.sort_name, HolderNameWord.holder_id)
    statement = (
        select(*_HOLDER_COLUMNS, *sort_columns)
        .join_from(HolderNameWord, CardHolder)
        .where(
            HolderNameWord.location_id == location_id,
            _match_prefix(HolderNameWord.word, prefixes[0]),
            HolderNameWord.previous_word < prefixes[0],
        )
    )
    for prefix in prefixes[1:]:
        other_word = aliased(HolderNameWord)
        statement = statement.where(
            exists().where(
                other_word.location_id == location_id,
                other_word.holder_id == HolderNameWord.holder_id,
                _match_prefix(other_word.word, prefix),
            )
        )
    return paginate(statement, sort_columns, cursor, limit, is_descending=False)


def _match_prefix(column: InstrumentedAttribute[str], prefix: str) -> ColumnElement[bool]:
    """A range instead of LIKE, which a prepared statement cannot serve from an index."""
    return (column >= prefix) & (column < prefix + chr(sys.maxunicode))


def _split_words(text: str) -> list[str]:
    """Return the words in lower case, without accents or apostrophes."""
    decomposed = unicodedata.normalize("NFKD", _APOSTROPHE.sub("", text)).casefold()
    unmarked = "".join(each for each in decomposed if unicodedata.category(each)[0] != "M")
    return _WORD.findall(unmarked.translate(_BASE_LETTERS)[:MAX_NORMALIZED_LENGTH])
