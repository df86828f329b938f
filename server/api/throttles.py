"""Rate limits, counted per user, or per client address before sign-in."""

import logging
from typing import TYPE_CHECKING

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import UserRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class DefaultThrottle(UserRateThrottle):
    """Allows requests while Redis is unreachable, so that sync depends on PostgreSQL alone."""

    scope = "default"

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.warning("Redis is unreachable; throttle scope=%s is not enforced", self.scope)
            return True


class SignInThrottle(DefaultThrottle):
    scope = "sign_in"


class SyncThrottle(DefaultThrottle):
    scope = "sync"


class ReceiptThrottle(DefaultThrottle):
    scope = "receipt"


# The join limits prevent guessing of invite codes, so they fail closed.
class JoinBurstThrottle(UserRateThrottle):
    scope = "join_burst"


class JoinDailyThrottle(UserRateThrottle):
    scope = "join_daily"
