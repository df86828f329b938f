import factory

from accounts.models import AuthProvider, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    auth_provider = AuthProvider.GOOGLE
    provider_subject = factory.Sequence(lambda index: f"subject-{index}")
    display_name = factory.Sequence(lambda index: f"User {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
