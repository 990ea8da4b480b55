"""Composition of a suggested reply: outline, plan, wording, greeting and sign-off."""

import re
from collections.abc import Container, Sequence

from dinewick.analysis.language import SUPPORTED_LANGUAGES
from dinewick.analysis.names import get_greeting_names
from dinewick.analysis.suggestions.data_files import load_file
from dinewick.analysis.suggestions.outline import Outline, Situation, build_outline
from dinewick.analysis.suggestions.phrasebook import Phrasebook, load_phrasebook
from dinewick.analysis.suggestions.types import (
    ReplyStyle,
    ReviewAnalysis,
    ReviewContent,
    Suggestion,
    Tone,
)
from dinewick.analysis.suggestions.writer import Writer, hash_to_integer

_PLANS = load_file("plans.toml")
_VARIANT_COUNT = 6
_DRAFTS_PER_PLAN = 25
_CHEERFUL_SITUATIONS = (Situation.POSITIVE, Situation.POSITIVE_RATING)
_GRATEFUL_SITUATIONS = (*_CHEERFUL_SITUATIONS, Situation.RESERVED, Situation.MINOR)
_MAX_EXCLAMATION_COUNTS = {Tone.FORMAL: 0, Tone.WARM: 1, Tone.PLAYFUL: 2}
_FINAL_EXCLAMATION = re.compile(r"\s?!$")
# A short sentence without inner punctuation or a final proper noun can take the name at its end.
_SIMPLE_SENTENCE = re.compile(r"((?:[\w’-]+ ){1,7}[a-zà-ÿ]+)(\s?[.!])")


def suggest_reply(
    review: ReviewContent,
    analysis: ReviewAnalysis,
    style: ReplyStyle,
    variant: int,
    seed: str,
    recent_fingerprints: Container[str] = (),
) -> Suggestion:
    """Return suggestion number `variant` (0 to 5) for `review`; equal arguments give equal text.

    `seed` varies the wording between reviews. The result's fingerprint is not one of
    `recent_fingerprints`, unless every wording that was tried is among them.
    """
    language = analysis.language if analysis.language in SUPPORTED_LANGUAGES else style.language
    business_words = re.findall(r"\w+", f"{style.business_name} {style.sign_off}")
    outline = build_outline(review, analysis, language, business_words)
    tone = _select_tone(style.tone, outline, review.stars)
    phrasebook = load_phrasebook(language, tone)
    slots = {"business": style.business_name, "stars": phrasebook.star_names[review.stars - 1]}

    for draft_index in range(_VARIANT_COUNT * _DRAFTS_PER_PLAN):
        # The shortest plans have few wordings. When those are taken, the next plan is tried.
        plan_index = (variant + draft_index // _DRAFTS_PER_PLAN) % _VARIANT_COUNT
        steps = _get_steps(outline, language, plan_index)
        writer = Writer(phrasebook, outline, slots, variant, f"{seed}:{draft_index}")
        sentences = _limit_exclamations(writer.write_sentences(steps), tone, outline)
        fingerprint = f"{hash_to_integer(' '.join(sentences)):016x}"
        if fingerprint not in recent_fingerprints:
            break

    opening, *others = sentences
    if names := get_greeting_names(review.reviewer_name):
        # Half of the replies that can end their first sentence with the name do so.
        prefers_name_last = tone is not Tone.FORMAL and int(fingerprint, 16) % 2 == 1
        opening = _address_guest(opening, names, phrasebook, prefers_name_last)
    body = " ".join(map(_capitalise, (opening, *others)))
    return Suggestion(f"{body}\n\n{style.sign_off.strip()}".rstrip(), fingerprint)


def _address_guest(
    sentence: str, names: Sequence[str], phrasebook: Phrasebook, prefers_name_last: bool
) -> str:
    name = phrasebook.join_items(names)
    if prefers_name_last and (simple := _SIMPLE_SENTENCE.fullmatch(sentence)):
        return f"{simple[1]}, {name}{simple[2]}"
    return phrasebook.greeting.format(
        name=name, sentence=sentence, capitalised_sentence=_capitalise(sentence)
    )


def _select_tone(tone: Tone, outline: Outline, stars: int) -> Tone:
    """Replace the playful tone by the warm one wherever the guest is not plainly happy."""
    is_happy = (
        stars >= 4 and outline.situation in _CHEERFUL_SITUATIONS and "hardship" not in outline.tags
    )
    return Tone.WARM if tone is Tone.PLAYFUL and not is_happy else tone


def _get_steps(outline: Outline, language: str, plan_index: int) -> list[str]:
    plan: str = _PLANS["en" if language == "en" else "short"][outline.situation][plan_index]
    is_brief = "brief" in outline.tags
    return [step.rstrip("?") for step in plan.split() if not (is_brief and step.endswith("?"))]


def _limit_exclamations(sentences: Sequence[str], tone: Tone, outline: Outline) -> list[str]:
    """Keep the first exclamation marks of a grateful reply; with complaints, only its opening's."""
    allowance = _MAX_EXCLAMATION_COUNTS[tone] if outline.situation in _GRATEFUL_SITUATIONS else 0
    limited = []
    for sentence in sentences:
        allowance -= sentence.endswith("!")
        limited.append(_FINAL_EXCLAMATION.sub(".", sentence) if allowance < 0 else sentence)
        if outline.complaints:
            allowance = 0
    return limited


def _capitalise(sentence: str) -> str:
    return sentence[:1].upper() + sentence[1:]
