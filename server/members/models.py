import hashlib
import secrets
import uuid
from typing import ClassVar

from django.db import models

MAX_DISPLAY_NAME_LENGTH = 30
MAX_PUSH_TOKEN_LENGTH = 4096


def hash_token(token: str) -> str:
    # A token has 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(token.encode()).hexdigest()


class MemberManager(models.Manager["Member"]):
    def create_with_token(self, display_name: str = "") -> tuple["Member", str]:
        """Return a new member and its token. Only the token's hash is stored."""
        token = secrets.token_urlsafe(32)
        return self.create(token_hash=hash_token(token), display_name=display_name), token

    def find_by_token(self, token: str) -> "Member | None":
        return self.filter(token_hash=hash_token(token)).first()


class Member(models.Model):
    """An anonymous identity, which all devices of one user share."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    token_hash = models.CharField(max_length=64, unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    notify_added = models.BooleanField(default=True)
    notify_checked = models.BooleanField(default=True)
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    # Read by REST framework's permissions and throttles, for which a member is `request.user`.
    is_authenticated = True

    objects: ClassVar[MemberManager] = MemberManager()

    def __str__(self) -> str:
        return str(self.id)
