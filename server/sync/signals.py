from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import User
from sync.models import SyncState


@receiver(post_save, sender=User)
def create_sync_state(*, instance: User, created: bool, **_kwargs: object) -> None:
    if created:
        SyncState.objects.create(user=instance)
