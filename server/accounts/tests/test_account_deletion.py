from functools import partial
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core.mail import EmailMessage
from kombu.exceptions import OperationalError

from accounts.models import User
from accounts.tasks import send_deletion_confirmation
from accounts.tests.factories import UserFactory
from api.tests.concurrency import run_concurrently
from billing.tests.helpers import post_receipt
from sync.tests.changes import build_change, build_list_create

pytestmark = pytest.mark.django_db(transaction=True)


def test_deletion_removes_only_the_caller(api_client):
    other_user = UserFactory()

    response = api_client.delete("/account")

    assert response.status_code == 204
    assert User.objects.get() == other_user


def test_deletion_sends_confirmation_in_language_of_user(create_client, mailoutbox):
    create_client(UserFactory(email="maya@example.com", locale="de")).delete("/account")

    assert [(message.to, message.subject) for message in mailoutbox] == [
        (["maya@example.com"], "Dein Stepwell-Konto wurde gelöscht")
    ]


def test_language_chosen_in_settings_overrides_sign_in_locale(api_client, user, mailoutbox):
    api_client.post("/sync/push", [build_change("settings", str(user.id), language="fr")])

    api_client.delete("/account")

    assert mailoutbox[0].subject == "Votre compte Stepwell a été supprimé"


def test_deletion_sends_no_mail_without_verified_address(create_client, mailoutbox):
    create_client(UserFactory(email=None)).delete("/account")

    assert mailoutbox == []


def test_confirmation_is_sent_during_broker_outage(api_client, mailoutbox):
    with patch.object(send_deletion_confirmation, "delay", side_effect=OperationalError):
        api_client.delete("/account")

    assert len(mailoutbox) == 1


def test_confirmation_is_retried_after_smtp_error(api_client):
    with patch.object(EmailMessage, "send", side_effect=[SMTPServerDisconnected, 1]) as send:
        api_client.delete("/account")

    assert send.call_count == 2


def test_requests_concurrent_with_deletion_cause_no_server_error(create_client, user, app_store):
    responses = run_concurrently(
        partial(create_client(user).delete, "/account"),
        partial(create_client(user).delete, "/account"),
        partial(create_client(user).post, "/sync/push", [build_list_create()]),
        partial(create_client(user).get, "/sync/pull"),
        partial(post_receipt, create_client(user), app_store.set_subscription()),
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert not User.objects.exists()
