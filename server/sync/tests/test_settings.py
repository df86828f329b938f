from sync.tests.changes import build_change, build_delete, format_time, generate_id


def test_pull_has_no_settings_before_the_first_write(owner):
    assert owner.pull_page()["settings"] is None


def test_pull_has_no_settings_when_they_are_unchanged(owner):
    owner.push(build_change("settings", owner.user_id, theme="dark"))
    owner.pull()

    assert owner.pull_page()["settings"] is None


def test_unwritten_settings_have_their_defaults(owner):
    payload = {"listOrder": [generate_id(), generate_id()], "updatedAt": format_time()}

    owner.push(build_change("settings", owner.user_id, **payload))

    assert owner.pull_page()["settings"] == payload | {
        "theme": "system",
        "dynamicColor": False,
        "accent": "teal",
        "language": None,
        "speechLocale": None,
        "holidayCountry": None,
        "defaultReminderMin": 30,
    }


def test_settings_merge_per_field(owner):
    owner.push(build_change("settings", owner.user_id, theme="black"))

    older_payload = {"theme": "light", "accent": "rose", "updatedAt": format_time(minutes=-1)}
    owner.push(build_change("settings", owner.user_id, **older_payload))

    settings = owner.pull_page()["settings"]
    assert (settings["theme"], settings["accent"]) == ("black", "rose")


def test_settings_of_another_user_cannot_be_changed(owner, non_member):
    code = non_member.push_change(build_change("settings", owner.user_id, theme="dark"))

    assert code == "forbidden"
    assert owner.pull_page()["settings"] is None


def test_settings_cannot_be_deleted(owner):
    assert owner.push_change(build_delete("settings", owner.user_id)) == "invalid"
