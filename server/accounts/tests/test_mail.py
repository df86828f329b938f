import pytest

from accounts.mail import create_deletion_message
from sync.models import Language


def get_body(locale):
    return create_deletion_message(email="maya@example.com", locale=locale).body


def test_each_interface_language_has_its_own_text():
    assert len({get_body(language) for language in Language.values}) == 12


@pytest.mark.parametrize("locale", ["pt-BR", "pt_PT", "PT"])
def test_regional_locale_uses_its_language(locale):
    assert get_body(locale) == get_body("pt")


def test_unsupported_language_falls_back_to_english():
    assert get_body("sv-SE") == get_body("en")
