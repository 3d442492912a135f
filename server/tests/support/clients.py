import json
from uuid import uuid4

import httpx
from websockets.sync.client import connect

from tests.support.records import create_board, create_operation, get_values

# Generous, because it only bounds a failing test.
TIMEOUT_SECONDS = 30


class ApiClient(httpx.Client):
    """An HTTP client that acts as one member after `register`."""

    def __init__(self, base_url, transport=None):
        # Production settings expect the header that a TLS-terminating proxy adds. No request uses
        # TLS, so `verify=False` only avoids loading the certificate store for each client.
        super().__init__(
            base_url=base_url,
            headers={"X-Forwarded-Proto": "https"},
            timeout=TIMEOUT_SECONDS,
            transport=transport,
            trust_env=False,
            verify=False,
        )

    def register_member(self, display_name):
        response = self.post("/members", json={"displayName": display_name})
        credentials = response.raise_for_status().json()
        self.member_id = credentials["memberId"]
        self.token = credentials["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"
        return self

    def share_board(self, **values):
        body = {"id": str(uuid4()), "board": create_board(**values)}
        return self.post("/shared-boards", json=body).raise_for_status().json()["sharedBoardId"]

    def create_invite(self, board_id):
        return self.post(f"/shared-boards/{board_id}/invites").raise_for_status().json()["code"]

    def add_member(self, board_id, client):
        client.post(f"/invites/{self.create_invite(board_id)}/join").raise_for_status()
        return client

    def remove_member(self, board_id, client):
        return self.delete(f"/shared-boards/{board_id}/members/{client.member_id}")

    def send_operations(self, board_id, operations):
        return self.post_json(f"/shared-boards/{board_id}/ops", json.dumps({"ops": operations}))

    def send_records(self, board_id, *records):
        operations = [create_operation(record) for record in records]
        return self.send_operations(board_id, operations).raise_for_status().json()

    def post_json(self, path, content):
        """Post `content` as a JSON body, whether or not it is valid JSON."""
        return self.post(path, content=content, headers={"Content-Type": "application/json"})

    def get_changes(self, board_id, since=0):
        response = self.get(f"/shared-boards/{board_id}/changes", params={"since": since})
        return response.raise_for_status().json()

    def get_pages(self, board_id):
        pages = [self.get_changes(board_id)]
        while pages[-1]["hasMore"]:
            pages.append(self.get_changes(board_id, since=pages[-1]["revision"]))
        return pages

    def get_notes(self, board_id):
        return [note for page in self.get_pages(board_id) for note in page["notes"]]

    def get_note_texts(self, board_id):
        return get_values(self.get_notes(board_id), "text")

    def get_member_names(self, board_id):
        return get_values(self.get_changes(board_id)["members"], "displayName")

    def get_socket_url(self, path="/updates"):
        return str(self.base_url.copy_with(scheme="ws", path=path))

    def open_socket(self, path="/updates"):
        return connect(self.get_socket_url(path), open_timeout=TIMEOUT_SECONDS, proxy=None)


def get_error(response):
    return response.status_code, response.json()["code"]


def receive_message(socket, message_type=None):
    """Return the next message, skipping those that are not of `message_type` if it is given."""
    while True:
        message = json.loads(socket.recv(TIMEOUT_SECONDS))
        if message_type in (None, message["type"]):
            return message
