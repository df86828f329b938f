"""Keeps users' text and tokens out of the logs."""

import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Prints tracebacks without exception messages, which can quote a row, a URL or a token."""

    def formatException(self, ei: Any) -> str:  # noqa: N802
        errors: list[BaseException] = []
        error = ei[1]
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "Caused by ".join(_format_traceback(error) for error in errors).rstrip()


def remove_query_strings(record: logging.LogRecord) -> bool:
    """Filter for uvicorn's access log: a provider's redirect can carry a token in its query."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def _format_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}\n{frames}"
