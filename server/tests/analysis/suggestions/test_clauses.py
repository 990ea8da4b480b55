import pytest

from dinewick.analysis.suggestions.text.clauses import is_short, is_terse, split_clauses


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "good pie but the tea was weak and the cake was dry. nice view.",
            [False, True, True, False],
        ),
        ("good pie. the tea was weak though.", [False, True]),
        ("good pie, although the tea was weak.", [False, True]),
        ("although the tea was weak, the pie was good.", [False, False]),
    ],
)
def test_contrast_extends_from_its_conjunction_to_the_end_of_the_sentence(text, expected):
    assert [clause.is_contrasted for clause in split_clauses(text)] == expected


def test_clause_before_a_contrast_is_conceded():
    clauses = split_clauses("good pie but the tea was weak")

    assert [clause.is_conceded for clause in clauses] == [True, False]


def test_length_checks_split_a_text_once():
    class CountingText(str):
        split_count = 0

        def split(self):
            self.split_count += 1
            return super().split()

    text = CountingText("a text whose words are counted once")

    is_short(text)
    is_terse(text)

    assert text.split_count == 1
