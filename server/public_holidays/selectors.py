import datetime
import functools
from dataclasses import dataclass

import holidays

COUNTRY_CODES = (
    "AE", "AR", "AT", "AU", "BE", "BR", "CA", "CH", "CL", "CO", "DE", "EG", "ES", "FR", "GB", "ID",
    "IN", "IT", "JP", "KR", "MA", "MX", "NG", "NL", "PH", "PL", "PT", "RU", "SA", "TR", "US", "VN",
)  # fmt: skip
MIN_YEAR = 2000
MAX_YEAR = 2100

# The package's defaults list only the days that every region shares. That omits Easter Monday
# in the United Kingdom and Thanksgiving in Canada.
SUBDIVISIONS = {"GB": "ENG"}
CATEGORIES = {"CA": (holidays.PUBLIC, holidays.GOVERNMENT)}

# The package's default for India is English, which `name` already gives.
LOCAL_LANGUAGES = {"IN": "hi"}
LOCAL_NAME_OVERRIDES = {
    "Erster Weihnachtstag": "1. Weihnachtstag",
    "Zweiter Weihnachtstag": "2. Weihnachtstag",
}


@dataclass(frozen=True)
class Holiday:
    date: datetime.date
    local_name: str
    name: str


@functools.lru_cache(maxsize=256)
def get_holidays(*, country: str, year: int) -> tuple[Holiday, ...]:
    """Returns the public holidays of `country` in `year`, in date order."""
    create_calendar = functools.partial(
        holidays.country_holidays,
        country,
        subdiv=SUBDIVISIONS.get(country),
        categories=CATEGORIES.get(country),
    )
    # Without `language`, the package would follow the locale of the server process.
    source_language = create_calendar().default_language
    local_language = LOCAL_LANGUAGES.get(country, source_language)
    source_calendar = create_calendar(years=year, language=source_language)
    local_calendar = create_calendar(years=year, language=local_language)
    english_calendar = create_calendar(years=year, language="en_US")
    return tuple(
        Holiday(date, LOCAL_NAME_OVERRIDES.get(local_name, local_name), name)
        for date in sorted(local_calendar)
        for local_name, name in _pair_names(date, source_calendar, local_calendar, english_calendar)
    )


def _pair_names(
    date: datetime.date,
    source_calendar: holidays.HolidayBase,
    local_calendar: holidays.HolidayBase,
    english_calendar: holidays.HolidayBase,
) -> list[tuple[str, str]]:
    """Returns the (local, English) names of the holidays on `date`.

    Each calendar sorts a date's names in its own language, so their indexes do not correspond.
    The names in `source_calendar` are the keys of the translation catalogs. Composed names such as
    "… (observed)" have no entry; those of one date form one pair.
    """
    local_names = local_calendar.get_list(date)
    english_names = english_calendar.get_list(date)
    pairs = []
    for source_name in source_calendar.get_list(date):
        local_name, english_name = local_calendar.tr(source_name), english_calendar.tr(source_name)
        if local_name in local_names and english_name in english_names:
            pairs.append((local_name, english_name))
            local_names.remove(local_name)
            english_names.remove(english_name)
    if local_names:
        pairs.append(("; ".join(local_names), "; ".join(english_names)))
    return pairs
