"""Language detection for review text, which is often only a few words long."""

import re
from collections import Counter

import pycld2

SUPPORTED_LANGUAGES = ("en", "de", "es", "fr")

_MAX_SAMPLE_LENGTH = 1000
_MIN_RELIABLE_WORD_COUNT = 8
_WORD = re.compile(r"[^\W\d_]+")

# CLD2 needs about a sentence. Shorter texts are decided by these words, none of which is the name
# of a dish. A word listed under several languages counts for each of them.
_MARKER_WORDS = {
    "en": """the and was were is very really not with for we our my it this but too of to best great
        good nice lovely amazing awesome excellent delicious tasty yummy yum perfect fantastic
        wonderful brilliant bad awful terrible horrible worst poor rude slow cold food staff place
        service friendly love loved never again avoid overpriced average nothing highly ever""",
    "de": """der das und ist sehr nicht mit für wir ein eine aber zu gut gute gutes guter lecker
        leckeres leckere essen bedienung freundlich unfreundlich schlecht schlechter toll tolles
        toller klasse prima spitze wieder gerne immer alles nie kalt teuer leider danke perfekt
        hervorragend empfehlenswert naja service""",
    "es": """muy pero todo bueno buena buen bien buenísimo buenísima rico rica
        riquísimo excelente comida servicio atención malo mala pésimo pésima caro genial delicioso
        deliciosa recomendable recomendado gracias lugar sitio trato mejor nunca perfecto
        increíble nada terrible horrible""",
    "fr": """le les et très tres est pas avec nous trop bonne bons bien délicieux délicieuse
        accueil repas parfait mauvais déçu déçue cher sympa merci recommande génial nul était
        rapide cadre serveur serveuse plats vraiment
        excellent excellente service horrible""",
    "it": """molto tutto ottimo ottima ottimi buono buona buonissimo buonissima cibo servizio
        personale pessimo consigliato fantastici fantastico eccellente grazie""",
    "pt": """muito bom boa ótimo ótima atendimento não tudo recomendo obrigado maravilhoso comida
        excelente delicioso deliciosa impecável lugar""",
    "nl": "het een heel erg lekker heerlijk eten goed gezellig niet slecht bediening",
}
_MARKERS_BY_LANGUAGE = {code: frozenset(words.split()) for code, words in _MARKER_WORDS.items()}


def detect_language(text: str) -> str | None:
    """Return the ISO 639 code of `text`, or None if it is undetermined ("👍", "Tiramisu top")."""
    words = _WORD.findall(text[:_MAX_SAMPLE_LENGTH].lower())
    # Passing only the words also drops the control characters on which CLD2 raises.
    is_reliable, _, candidates = pycld2.detect(" ".join(words), isPlainText=True)
    detected: str | None = candidates[0][1] if is_reliable else None
    if detected and len(words) >= _MIN_RELIABLE_WORD_COUNT:
        return detected
    return _detect_by_marker_words(words) or detected


def _detect_by_marker_words(words: list[str]) -> str | None:
    """Return the language with the most marker words; the earlier language wins a tie."""
    counts = Counter(
        {code: len(markers.intersection(words)) for code, markers in _MARKERS_BY_LANGUAGE.items()}
    )
    code, count = counts.most_common(1)[0]
    return code if count else None
