import pytest
from django.utils import timezone

from invites.models import Invite


@pytest.fixture
def expired_code(invite_code):
    Invite.objects.filter(code=invite_code).update(expires_at=timezone.now())
    return invite_code
