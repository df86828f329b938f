from collections.abc import Mapping

import orjson
from rest_framework.renderers import BaseRenderer


class OrjsonRenderer(BaseRenderer):
    """Encodes UUID and datetime values natively, which dominates the time of a large pull."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: object,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, object] | None = None,
    ) -> bytes:
        return orjson.dumps(data, option=orjson.OPT_UTC_Z)
