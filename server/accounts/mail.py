import re
import tomllib
from pathlib import Path

from django.core.mail import EmailMessage

DEFAULT_LANGUAGE = "en"
DELETION_TEXTS = tomllib.loads(Path(__file__).with_name("deletion_mail.toml").read_text("utf-8"))


def create_deletion_message(*, email: str, locale: str) -> EmailMessage:
    """Creates the confirmation in the language of `locale` (such as pt-BR), or else in English."""
    language = re.split("[-_]", locale)[0].lower()
    text = DELETION_TEXTS.get(language, DELETION_TEXTS[DEFAULT_LANGUAGE])
    return EmailMessage(subject=text["subject"], body=text["body"], to=[email])
