import json

import pytest
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator
from websockets import ConnectionClosed, InvalidStatus

from tests.support.clients import TIMEOUT_SECONDS, receive_message
from updates import consumers


def get_close_code(client, first_message):
    with client.open_socket() as socket:
        socket.send(first_message)
        with pytest.raises(ConnectionClosed) as error:
            receive_message(socket)
    return error.value.rcvd.code


def test_unknown_token_closes_the_socket(anonymous):
    assert get_close_code(anonymous, json.dumps({"token": "unknown"})) == 4401


@pytest.mark.parametrize(
    "message",
    [
        "",
        "{}",
        "[]",
        '{"token": 1}',
        r'{"token": "\ud800"}',
        b"\0",
        pytest.param("[" * 4000, id="nested"),
    ],
)
def test_malformed_first_message_closes_the_socket(anonymous, message):
    assert get_close_code(anonymous, message) == 4400


def test_oversized_message_closes_the_socket(anonymous):
    assert get_close_code(anonymous, "x" * 5000) == 1009


def test_unknown_path_is_refused(anonymous, exit_stack):
    with pytest.raises(InvalidStatus, match="403"):
        exit_stack.enter_context(anonymous.open_socket("/unknown"))


@pytest.mark.django_db(transaction=True)
def test_socket_without_a_token_times_out(monkeypatch):
    monkeypatch.setattr(consumers, "TOKEN_TIMEOUT_SECONDS", 0.01)

    async def get_outputs():
        socket = ApplicationCommunicator(consumers.UpdatesConsumer.as_asgi(), {"type": "websocket"})
        await socket.send_input({"type": "websocket.connect"})
        return [await socket.receive_output(TIMEOUT_SECONDS) for _ in range(2)]

    assert async_to_sync(get_outputs)()[-1] == {"type": "websocket.close", "code": 4408}
