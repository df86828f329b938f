from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from billing.models import Entitlement, Source, Status, Store


class EntitlementFactory(factory.django.DjangoModelFactory):
    """An active monthly App Store subscription."""

    class Meta:
        model = Entitlement

    user = factory.SubFactory(UserFactory)
    store = Store.APP_STORE
    purchase_id = factory.Sequence(lambda index: str(1_000_000 + index))
    product_id = "stepwell.premium.monthly"
    status = Status.ACTIVE
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=30))
    will_renew = True
    source = Source.STORE
    verified_at = factory.LazyFunction(timezone.now)
