import os
import re
import runpy
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

from config.tests.release_environment import create_release_environment


@pytest.fixture
def environment(tmp_path):
    return create_release_environment(tmp_path)


def load_release_settings(environment):
    with patch.dict(os.environ, environment, clear=True), patch("environ.Env.read_env"):
        return runpy.run_path(settings.BASE_DIR / "config/settings/release.py")


def test_deployment_check_reports_no_warning(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]

    result = subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "GOOGLE_CLIENT_IDS"])
def test_missing_variable_stops_start_up_with_its_name(environment, name):
    del environment[name]

    with pytest.raises(ImproperlyConfigured, match=name):
        load_release_settings(environment)


def test_blank_variable_counts_as_missing(environment):
    with pytest.raises(ImproperlyConfigured, match="APPLE_TEAM_ID"):
        load_release_settings(environment | {"APPLE_TEAM_ID": " "})


def test_secret_may_start_with_dollar_sign(environment):
    assert load_release_settings(environment | {"SECRET_KEY": "$abc"})["SECRET_KEY"] == "$abc"


def test_list_variable_allows_spaces_after_commas(environment):
    release_settings = load_release_settings(environment | {"GOOGLE_CLIENT_IDS": "web, ios"})

    assert release_settings["GOOGLE_CLIENT_IDS"] == ["web", "ios"]


def test_beat_schedule_names_existing_tasks(environment):
    schedule = load_release_settings(environment)["CELERY_BEAT_SCHEDULE"]
    task_names = [entry["task"] for entry in schedule.values()]

    assert [import_string(name).name for name in task_names] == task_names


def test_example_file_lists_every_required_variable(environment):
    example = (settings.BASE_DIR / ".env.example").read_text()

    missing_names = set(environment) - set(re.findall(r"^(\w+)=", example, re.MULTILINE))

    assert missing_names == {"DJANGO_SETTINGS_MODULE"}
