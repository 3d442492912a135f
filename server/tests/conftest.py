"""Clients for each role. tests/live overrides `create_client` to reach real server processes."""

import httpx
import pytest
from django.core.cache import caches
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections

from tests.support.clients import ApiClient


@pytest.fixture
def create_client(db):
    """Return a function that creates a client of the in-process application."""
    for cache in caches.all():
        cache.clear()
    # As in Django's test client, requests must not close the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield lambda: ApiClient("http://testserver", httpx.WSGITransport(WSGIHandler()))
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def anonymous(create_client):
    return create_client()


@pytest.fixture
def owner(create_client):
    return create_client().register_member("Olga")


@pytest.fixture
def board_id(owner):
    return owner.share_board()


@pytest.fixture
def invite_code(owner, board_id):
    return owner.create_invite(board_id)


@pytest.fixture
def member(create_client, owner, board_id):
    return owner.add_member(board_id, create_client().register_member("Mia"))


@pytest.fixture
def removed_member(create_client, owner, board_id):
    client = owner.add_member(board_id, create_client().register_member("Rex"))
    owner.remove_member(board_id, client).raise_for_status()
    return client


@pytest.fixture
def non_member(create_client):
    return create_client().register_member("Noah")
