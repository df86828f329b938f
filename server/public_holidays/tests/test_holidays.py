import pytest

from api.tests.client import get_error
from public_holidays.selectors import COUNTRY_CODES, get_holidays

YEARS_WITHOUT_DATA = {"ES": list(range(2000, 2008)), "JP": [2100]}


def get_names(country, date):
    return {
        (holiday.local_name, holiday.name)
        for holiday in get_holidays(country=country, year=int(date[:4]))
        if holiday.date.isoformat() == date
    }


def test_german_christmas_is_served_without_account(anonymous_client):
    response = anonymous_client.get("/holidays", {"country": "DE", "year": 2025})

    assert response.json()[-2:] == [
        {"date": "2025-12-25", "localName": "1. Weihnachtstag", "name": "Christmas Day"},
        {"date": "2025-12-26", "localName": "2. Weihnachtstag", "name": "Second Day of Christmas"},
    ]


@pytest.mark.parametrize(
    ("query", "invalid_field"),
    [
        ({"country": "SE", "year": 2025}, "country"),
        ({"year": 2025}, "country"),
        ({"country": "DE", "year": 1999}, "year"),
        ({"country": "DE", "year": 2101}, "year"),
        ({"country": "DE", "year": "next"}, "year"),
    ],
)
def test_invalid_query_returns_400_naming_the_field(anonymous_client, query, invalid_field):
    response = anonymous_client.get("/holidays", query)

    assert get_error(response) == (400, "invalid")
    assert response.json()["detail"].startswith(f"{invalid_field}:")


def test_32_countries_are_supported():
    assert len(set(COUNTRY_CODES)) == 32


@pytest.mark.filterwarnings("ignore:Requested Holidays are available only")
@pytest.mark.parametrize("country", COUNTRY_CODES)
def test_every_year_has_named_holidays(country):
    def has_named_holidays(year):
        holidays = get_holidays(country=country, year=year)
        return holidays and all(holiday.local_name and holiday.name for holiday in holidays)

    failed_years = [year for year in range(2000, 2101) if not has_named_holidays(year)]

    assert failed_years == YEARS_WITHOUT_DATA.get(country, [])


def test_two_holidays_on_one_date_keep_their_own_translations():
    assert get_names("IT", "2011-04-25") == {
        ("Anniversario della Liberazione", "Liberation Day"),
        ("Lunedì dell'Angelo", "Easter Monday"),
    }


def test_local_names_of_india_are_in_hindi():
    assert get_names("IN", "2025-01-26") == {("गणतंत्र दिवस", "Republic Day")}


def test_names_do_not_depend_on_process_locale(monkeypatch):
    monkeypatch.setenv("LANGUAGE", "th")
    get_holidays.cache_clear()

    assert get_names("DE", "2025-01-01") == {("Neujahr", "New Year's Day")}


@pytest.mark.parametrize(
    ("country", "date", "name"),
    [("GB", "2025-04-21", "Easter Monday"), ("CA", "2025-10-13", "Thanksgiving Day")],
)
def test_holiday_observed_in_most_regions_is_included(country, date, name):
    assert get_names(country, date) == {(name, name)}
