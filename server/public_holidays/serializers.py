from typing import Any

from rest_framework import serializers

from public_holidays.selectors import COUNTRY_CODES, MAX_YEAR, MIN_YEAR


class HolidayQuerySerializer(serializers.Serializer[Any]):
    country = serializers.ChoiceField(COUNTRY_CODES)
    year = serializers.IntegerField(min_value=MIN_YEAR, max_value=MAX_YEAR)


class HolidaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    localName = serializers.CharField(source="local_name")
    name = serializers.CharField(help_text="The English name.")
