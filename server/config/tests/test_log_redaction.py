import logging

import pytest

from config.log_redaction import RedactingFormatter, remove_query_strings

TASK_TITLE = "Call the clinic"


def format_chained_exception():
    with pytest.raises(RuntimeError) as raised:
        raise RuntimeError(f"Failing row contains {TASK_TITLE}") from KeyError(TASK_TITLE)
    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})
    return RedactingFormatter().format(record)


def test_traceback_omits_exception_messages():
    assert TASK_TITLE not in format_chained_exception()


@pytest.mark.parametrize(
    "expected_text", ["RuntimeError", "KeyError", "in format_chained_exception"]
)
def test_traceback_keeps_types_and_frames(expected_text):
    assert expected_text in format_chained_exception()


def test_access_log_omits_query_string():
    record = logging.makeLogRecord({"msg": "%s %d", "args": ("/auth/callback?id_token=a", 303)})

    remove_query_strings(record)

    assert record.getMessage() == "/auth/callback 303"
