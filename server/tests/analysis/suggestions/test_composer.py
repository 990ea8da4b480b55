import itertools
import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.suggestions import DEFAULT_PATH, load_reviews
from dinewick.analysis import SUPPORTED_LANGUAGES, Tone
from tests.analysis.suggestions.replies import create_replies, create_suggestion

MIXED_REVIEW = "The truffle risotto was the best I have had. We did wait 40 minutes, though."


@pytest.fixture(scope="module")
def sample_variants():
    """The six variants of each sample review in each tone."""
    return [
        create_replies(
            review.stars, review.text, translation=review.translated_text, tone=tone, seed=str(seed)
        )
        for seed, review in enumerate(load_reviews(DEFAULT_PATH))
        for tone in Tone
    ]


@pytest.fixture(scope="module")
def sample_replies(sample_variants):
    return list(itertools.chain.from_iterable(sample_variants))


def test_every_variant_names_the_praised_dish():
    assert all("the truffle risotto" in reply for reply in create_replies(4, MIXED_REVIEW))


def test_every_variant_acknowledges_the_stated_wait():
    assert all("40 minutes" in reply for reply in create_replies(4, MIXED_REVIEW))


def test_every_variant_names_the_praised_staff_member():
    assert all("Marco" in reply for reply in create_replies(5, "Our server Marco was great."))


def test_matter_of_taste_in_a_good_review_gets_no_apology():
    replies = create_replies(4, "Good burgers, a bit pricey.")

    assert not any(re.search("sorry|apolog", reply) for reply in replies)


def test_reply_uses_the_first_name_once():
    replies = create_replies(4, MIXED_REVIEW, name="Maya Keller")

    assert [reply.count("Maya") for reply in replies] == [1, 1, 1, 1, 1, 1]


def test_sign_off_is_the_last_paragraph():
    assert create_suggestion(5, None, sign_off="Sofia").text.endswith("\n\nSofia")


def test_empty_sign_off_leaves_one_paragraph():
    assert "\n" not in create_suggestion(5, None, sign_off=" ").text


def test_business_name_is_inserted_as_typed():
    assert "eat{stars}" in create_suggestion(5, "Nice", business_name="eat{stars}", variant=4).text


def test_business_name_that_ends_a_sentence_keeps_one_full_stop():
    assert ".." not in create_suggestion(5, "Nice", business_name="Pizza Co.", variant=4).text


def test_equal_arguments_give_equal_suggestions():
    assert create_suggestion(4, MIXED_REVIEW) == create_suggestion(4, MIXED_REVIEW)


def test_fingerprint_ignores_the_guest_name():
    suggestions = [create_suggestion(5, "Great food!", name=name) for name in ("Maya", "Tom", None)]

    assert len({suggestion.fingerprint for suggestion in suggestions}) == 1


@pytest.mark.parametrize("tone", Tone)
@pytest.mark.parametrize("variant", [0, 3])
@pytest.mark.parametrize(
    ("stars", "text"),
    [(5, "Great food!"), (5, "Nice"), (3, "Meh"), (1, "Awful"), (1, "Rude"), (1, "Food poisoning")],
)
def test_identical_reviews_get_no_recent_reply(stars, text, variant, tone):
    fingerprints, texts = [], set()
    for seed in range(51):
        options = {"tone": tone, "variant": variant, "seed": str(seed)}
        suggestion = create_suggestion(stars, text, recent_fingerprints=fingerprints, **options)
        fingerprints.append(suggestion.fingerprint)
        texts.add(suggestion.text)

    assert len(texts) == 51


def test_playful_tone_answers_a_complaint_like_the_warm_tone():
    assert create_replies(4, MIXED_REVIEW, tone=Tone.PLAYFUL) == create_replies(4, MIXED_REVIEW)


def test_tones_answer_praise_differently():
    assert len({create_suggestion(5, "Great food!", tone=tone).text for tone in Tone}) == 3


def test_formal_tone_has_no_contractions_or_exclamation_marks():
    replies = create_replies(5, "Great pizza and lovely staff!", tone=Tone.FORMAL)

    assert not any(re.search("[’!]", reply) for reply in replies)


@pytest.mark.parametrize("tone", Tone)
@pytest.mark.parametrize("stars", [2, 5])
def test_reply_to_a_delivery_mentions_no_visit(stars, tone):
    text = "Ordered delivery. The curry was great." if stars == 5 else "Delivery was awful."
    replies = [
        reply
        for seed in range(20)
        for reply in create_replies(stars, text, tone=tone, seed=str(seed))
    ]

    assert [reply for reply in replies if re.search("visit|see you|table|dinner", reply)] == []


def test_reply_to_a_brief_review_has_at_most_40_words():
    assert max(len(reply.split()) for reply in create_replies(5, "Great food!")) <= 40


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Wir haben eine Stunde gewartet.", "warten"),
        ("El servicio fue muy lento.", "espera"),
        ("Service très lent.", "atten"),
    ],
)
def test_supported_language_is_answered_on_its_main_topic(text, expected):
    assert all(expected in reply for reply in create_replies(2, text))


@pytest.mark.parametrize("text", ["Ottimo cibo", "Super", None])
def test_other_languages_get_the_language_of_the_location(text):
    assert create_suggestion(5, text, name="Maya", language="de", tone=Tone.FORMAL).text.startswith(
        "Guten Tag Maya,"
    )


def test_variants_of_a_review_differ_by_more_than_three_words(sample_variants):
    similar_pairs = [
        (first, second)
        for variants in sample_variants
        for first, second in itertools.combinations(variants, 2)
        if len(set(first.lower().split()) ^ set(second.lower().split())) <= 3
    ]

    assert similar_pairs == []


@pytest.mark.parametrize("pattern", [r"thank|grateful|appreciate", r"sorry|apolog"])
def test_no_reply_thanks_or_apologises_twice(sample_replies, pattern):
    assert [reply for reply in sample_replies if len(re.findall(pattern, reply, re.I)) > 1] == []


def test_no_exclamation_mark_follows_an_apology(sample_replies):
    assert [reply for reply in sample_replies if re.search("(?:sorry|apolog).*!", reply)] == []


@pytest.mark.parametrize("stars", [1, 2, 3])
def test_reply_to_three_stars_or_fewer_has_no_exclamation_mark(stars):
    assert not any("!" in reply for reply in create_replies(stars, MIXED_REVIEW))


@settings(max_examples=150, derandomize=True, deadline=None)
@given(
    name=st.none() | st.text(max_size=30),
    stars=st.integers(1, 5),
    text=st.none() | st.text(max_size=200),
    translation=st.none() | st.text(max_size=50),
    tone=st.sampled_from(Tone),
    language=st.sampled_from(SUPPORTED_LANGUAGES),
)
def test_any_input_gets_six_complete_replies(name, stars, text, translation, tone, language):
    options = {"name": name, "translation": translation, "tone": tone, "language": language}

    assert all(reply[-1] in ".!?" for reply in create_replies(stars, text, **options))
