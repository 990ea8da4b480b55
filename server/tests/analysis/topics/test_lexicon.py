import pytest

from dinewick.analysis.topics.entries import Entry, Role, Sense
from dinewick.analysis.topics.lexicon import Lexicon


@pytest.fixture
def lexicon():
    return Lexicon({"macros": {"be": "is|was"}, "spellings": {}})


def test_expands_groups_and_macros(lexicon):
    phrases = lexicon.expand_phrases("fine, {be} (very|) good")

    assert list(phrases) == ["fine", "is very good", "is good", "was very good", "was good"]


def test_rejects_a_nested_group(lexicon):
    with pytest.raises(ValueError, match="nested group"):
        list(lexicon.expand_phrases("(call (them|) back|wave)"))


def test_rejects_a_phrase_with_two_roles(lexicon):
    lexicon.add_entry("jerk", Entry(Role.MODIFIER))

    with pytest.raises(ValueError, match="'jerk' is both"):
        lexicon.add_entry("jerk", Entry(Role.OPINION))


def test_rejects_a_phrase_with_two_senses_for_one_class(lexicon):
    lexicon.add_entry("cold", Entry(Role.OPINION, senses={"drink": Sense(None, 1)}))

    with pytest.raises(ValueError, match="two senses for class 'drink'"):
        lexicon.add_entry("cold", Entry(Role.OPINION, senses={"drink": Sense(None, -1)}))


def test_compaction_shares_equal_subtrees(lexicon):
    entry = Entry(Role.OPINION)
    for phrase in lexicon.expand_phrases("(took|takes) (too|so) long"):
        lexicon.add_entry(phrase, entry)

    lexicon.compact()

    assert lexicon.root.children["took"] is lexicon.root.children["takes"]


def test_compaction_keeps_subtrees_with_different_entries_apart(lexicon):
    lexicon.add_entry("took long", Entry(Role.OPINION))
    lexicon.add_entry("so long", Entry(Role.NEUTRAL))

    lexicon.compact()

    assert lexicon.root.children["so"].children["long"].entry.role is Role.NEUTRAL
