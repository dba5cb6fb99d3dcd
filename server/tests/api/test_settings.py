import os

import pytest

from medivi.settings import load_settings


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in [name for name in os.environ if name.startswith("MEDIVI_")]:
        monkeypatch.delenv(name)


def test_production_refuses_to_start_without_its_secrets():
    with pytest.raises(SystemExit, match="MEDIVI_SECRET_KEY: Field required"):
        load_settings()


def test_refusal_does_not_print_the_invalid_secret(monkeypatch):
    monkeypatch.setenv("MEDIVI_SECRET_KEY", "too-short")

    with pytest.raises(SystemExit, match="MEDIVI_SECRET_KEY") as raised:
        load_settings()

    assert "too-short" not in str(raised.value)
