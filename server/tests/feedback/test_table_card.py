import html
import re
import uuid

import pytest

from dinewick.core.qr_codes import build_qr_data_uri
from tests.factories import LocationFactory


@pytest.fixture
def write_card(run_command, tmp_path):
    def write(location):
        run_command("feedback", "table-card", location.id, tmp_path / "card.html")
        return (tmp_path / "card.html").read_text(encoding="utf-8")

    return write


def list_images(page):
    return [html.unescape(source) for source in re.findall(r'<img src="([^"]+)"', page)]


def test_card_has_the_feedback_and_loyalty_codes(write_card, location, save_card):
    save_card()

    assert list_images(write_card(location)) == [
        build_qr_data_uri(f"http://dinewick.test/f/{location.id}"),
        build_qr_data_uri(f"http://dinewick.test/join/{location.id}"),
    ]


def test_location_without_a_loyalty_card_gets_only_the_feedback_code(write_card, location):
    assert len(list_images(write_card(location))) == 1


def test_markup_in_the_location_name_stays_text(write_card, app):
    assert "<h1>Fish &amp; &lt;Chips&gt;</h1>" in write_card(LocationFactory(name="Fish & <Chips>"))


def test_unknown_location_is_refused(run_command, tmp_path):
    result = run_command("feedback", "table-card", uuid.uuid4(), tmp_path / "card.html")

    assert (result.exit_code, result.output) == (1, "Error: This restaurant could not be found\n")
