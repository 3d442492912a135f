from datetime import datetime, timedelta

from django.conf import settings
from django.db import models
from django.urls import reverse
from django.utils import timezone

from boards.models import SharedBoard
from invites.codes import CODE_LENGTH, generate_code
from members.models import Member

INVITE_LIFETIME = timedelta(days=7)


def get_default_expiry() -> datetime:
    return timezone.now() + INVITE_LIFETIME


class Invite(models.Model):
    code = models.CharField(max_length=CODE_LENGTH, unique=True, default=generate_code)
    shared_board = models.ForeignKey(SharedBoard, models.CASCADE, related_name="invites")
    created_by = models.ForeignKey(Member, models.PROTECT, related_name="+")
    expires_at = models.DateTimeField(default=get_default_expiry, db_index=True)
    used_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"Invite to {self.shared_board_id}"

    @property
    def url(self) -> str:
        return f"{settings.PUBLIC_URL}{reverse('join-page', args=[self.code])}"
