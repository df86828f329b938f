from typing import Any

from rest_framework import serializers


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable snake_case identifier of the error.")
    detail = serializers.CharField(help_text="Explanation for developers, in English.")


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(choices=["ok"])


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: object
) -> dict[str, Any]:
    """Returns the validated form of `data`. Raises ValidationError, which becomes a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
