from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from billing.models import Status, Store


@dataclass(frozen=True, kw_only=True)
class Subscription:
    """A subscription's current state, as its store reports it."""

    store: Store
    purchase_id: str
    product_id: str
    status: Status
    expires_at: datetime
    will_renew: bool
    is_sandbox: bool = False
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(ABC):
    """A store's server API. Its methods raise InvalidReceiptError or StoreUnavailableError."""

    @abstractmethod
    def verify_receipt(self, receipt: str) -> Subscription:
        """Returns the current state of the subscription that `receipt` proves ownership of."""

    @abstractmethod
    def fetch_subscription(self, *, purchase_id: str, is_sandbox: bool) -> Subscription:
        """Returns the current state of a subscription that was verified before."""

    def acknowledge_purchase(self, subscription: Subscription) -> None:  # noqa: B027
        """Tells the store that the purchase was delivered, if the store requires it."""


def create_store_client(store: str) -> StoreClient:
    client: StoreClient = import_string(settings.STORE_CLIENTS[store])()
    return client
