from celery import shared_task
from django.utils import timezone

from invites.models import Invite


@shared_task
def purge_expired_invites() -> None:
    Invite.objects.filter(expires_at__lte=timezone.now()).delete()
