import re
from datetime import UTC, datetime

from django.utils import timezone


def test_code_has_12_unambiguous_characters(invite_code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{12}", invite_code)


def test_url_is_the_join_page_at_the_public_address(owner, board_id, settings):
    settings.PUBLIC_URL = "https://boards.example.com"

    invite = owner.post(f"/shared-boards/{board_id}/invites").json()

    assert invite["url"] == f"https://boards.example.com/join/{invite['code']}"


def test_invite_expires_after_7_days(owner, board_id, monkeypatch):
    monkeypatch.setattr(timezone, "now", lambda: datetime(2027, 3, 1, 12, tzinfo=UTC))

    invite = owner.post(f"/shared-boards/{board_id}/invites").json()

    assert invite["expiresAt"] == "2027-03-08T12:00:00.000Z"


def test_new_invite_keeps_earlier_invites_valid(owner, board_id, invite_code):
    owner.create_invite(board_id)

    assert owner.get(f"/invites/{invite_code}").status_code == 200
