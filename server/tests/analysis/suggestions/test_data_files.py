import re

import pytest

from dinewick.analysis import SUPPORTED_LANGUAGES, Tone, Topic
from dinewick.analysis.suggestions.data_files import load_file
from dinewick.analysis.suggestions.phrasebook import load_phrasebook
from dinewick.analysis.suggestions.text.cues import load_cue_group, load_cue_tables


def find_english_templates(pattern):
    return [
        phrase.template
        for tone in Tone
        for pool in load_phrasebook("en", tone).pools.values()
        for phrase in pool
        if re.search(pattern, phrase.template, re.IGNORECASE)
    ]


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_every_step_of_every_plan_has_phrases(language):
    plans = load_file("plans.toml")["en" if language == "en" else "short"]
    steps = {
        step.rstrip("?") for group in plans.values() for plan in group for step in plan.split()
    }
    keys = load_phrasebook(language, Tone.WARM).pools.keys()

    assert steps - keys - {key.rpartition(".")[0] for key in keys} == set()


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
@pytest.mark.parametrize("kind", ["praise", "complaint"])
def test_every_topic_and_cue_has_its_forms(language, kind):
    forms = {"praise": ["clause", "noun", "remark"], "complaint": ["clause", "noun", "standard"]}[
        kind
    ]
    expected = {
        f"{kind}_point.{key}.{form}"
        for key in (*Topic, *load_cue_group(language, kind))
        for form in (forms if language == "en" else ["clause"])
    }

    assert expected - load_phrasebook(language, Tone.WARM).pools.keys() == set()


@pytest.mark.parametrize("group", ["complaint", "fallback"])
def test_every_english_complaint_table_has_its_forms(group):
    expected = {
        f"complaint_point.{key}.{form}"
        for key in load_cue_tables("en")[group]
        for form in ("clause", "noun", "standard")
    }

    assert expected - load_phrasebook("en", Tone.WARM).pools.keys() == set()


def test_no_phrase_offers_compensation_or_claims_a_measure():
    pattern = (
        r"refund|voucher|discount|\bfree\b|on the house|our fault|retrain|we’ve (?:fixed|spoken)"
    )

    assert find_english_templates(pattern) == []


def test_no_phrase_has_a_regional_spelling():
    pattern = r"(?:apolog|real|recogn|priorit)i[sz]|(?:fav|flav|hon|sav|neighb|col)ou?r|co[sz]y"

    assert find_english_templates(pattern) == []


def test_no_verb_agrees_with_a_subject():
    assert find_english_templates(r"\{subject\} (?:is|are|was|were|has|have)(?:n’t)?\b") == []
