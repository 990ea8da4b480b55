import json
from dataclasses import asdict

import pytest
from environs import EnvValidationError

from dev.fakes.push.credentials import APNS_CREDENTIALS, build_service_account
from dinewick.core.gateways import build_gateways
from dinewick.core.settings import load_settings


@pytest.fixture(autouse=True)
def _clear_push_variables(settings, monkeypatch):
    for name in ("APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "FCM_KEY_FILE"):
        monkeypatch.setenv(name, "")


def get_enabled_platforms():
    return list(build_gateways(load_settings()).push_senders)


def test_push_is_off_without_credentials():
    assert get_enabled_platforms() == []


def test_apns_key_enables_ios(monkeypatch, tmp_path):
    key_file = tmp_path / "AuthKey.p8"
    key_file.write_text(APNS_CREDENTIALS.private_key)
    monkeypatch.setenv("APNS_KEY_FILE", str(key_file))
    monkeypatch.setenv("APNS_KEY_ID", "FAKEKEY001")
    monkeypatch.setenv("APNS_TEAM_ID", "FAKETEAM01")

    assert get_enabled_platforms() == ["ios"]


def test_service_account_key_enables_android(monkeypatch, tmp_path, fake_servers):
    key_file = tmp_path / "service-account.json"
    key_file.write_text(json.dumps(asdict(build_service_account(fake_servers.base_url))))
    monkeypatch.setenv("FCM_KEY_FILE", str(key_file))

    assert get_enabled_platforms() == ["android"]


def test_apns_key_without_its_id_stops_the_start(monkeypatch):
    monkeypatch.setenv("APNS_KEY_FILE", "AuthKey.p8")

    with pytest.raises(EnvValidationError, match="APNS_KEY_ID"):
        load_settings()
