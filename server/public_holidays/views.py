from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.serializers import validate_input
from api.views import PublicView
from public_holidays.selectors import get_holidays
from public_holidays.serializers import HolidayQuerySerializer, HolidaySerializer

CACHE_MAX_AGE_SECONDS = 24 * 60 * 60


class HolidaysView(PublicView):
    @extend_schema(
        operation_id="getHolidays",
        parameters=[HolidayQuerySerializer],
        responses=HolidaySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Lists a country's public holidays in one year, in date order."""
        holidays = get_holidays(**validate_input(HolidayQuerySerializer, request.query_params))
        return Response(
            HolidaySerializer(holidays, many=True).data,
            headers={"Cache-Control": f"public, max-age={CACHE_MAX_AGE_SECONDS}"},
        )
