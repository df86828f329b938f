from typing import Any

from django.db.models import Func, TextField, Value


class IsoTimestamp(Func):
    """Formats a time like JavaScript's `toISOString`.

    Parsing times into `datetime` objects would take more than half the time of a large pull.
    """

    template = """to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    output_field = TextField()

    def as_sqlite(self, compiler: Any, connection: Any, **extra_context: Any) -> Any:
        arguments = [Value("%Y-%m-%dT%H:%M:%fZ"), *self.get_source_expressions()]
        return Func(*arguments, function="strftime").as_sql(compiler, connection)
