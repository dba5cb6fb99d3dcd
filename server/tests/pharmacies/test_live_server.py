import asyncio
import json
import socket
from contextlib import ExitStack, suppress
from dataclasses import replace
from threading import Thread

import pytest
from sqlalchemy import text
from websockets import CloseCode, ConnectionClosed
from websockets.sync.client import connect

from medivi.live.service import create_live_server

TIMEOUT_SECONDS = 20


class LiveServerThread:
    def __init__(self, app):
        with socket.create_server(("127.0.0.1", 0)) as free_socket:
            self.port = free_socket.getsockname()[1]
        self.live_server = replace(create_live_server(app), host="127.0.0.1", port=self.port)
        self.clients = ExitStack()

    def start(self):
        self.loop = asyncio.new_event_loop()
        self.task = self.loop.create_task(self.live_server.serve_forever())
        self.thread = Thread(target=self.run_loop)
        self.thread.start()

    def run_loop(self):
        with suppress(asyncio.CancelledError):
            self.loop.run_until_complete(self.task)
        self.loop.close()

    def stop(self):
        self.loop.call_soon_threadsafe(self.task.cancel)
        self.thread.join()

    def connect(self):
        for _ in range(TIMEOUT_SECONDS * 20):
            with suppress(ConnectionError):
                return self.clients.enter_context(
                    connect(f"ws://127.0.0.1:{self.port}", proxy=None)
                )
            self.thread.join(0.05)
        raise TimeoutError(f"nothing listens on port={self.port}")

    def subscribe(self, customer, pharmacy):
        client = self.connect()
        client.send(
            json.dumps({"sessionToken": customer.session_token, "pharmacyId": str(pharmacy.id)})
        )
        return client


def receive_event(client):
    """Return the next message's type, or the close code."""
    try:
        return json.loads(client.recv(TIMEOUT_SECONDS))["type"]
    except ConnectionClosed as error:
        return error.rcvd.code


@pytest.fixture
def live(server):
    live = LiveServerThread(server.app)
    live.start()
    with live.clients:
        yield live
    live.stop()


@pytest.fixture
def client(live, accountant, pharmacy):
    client = live.subscribe(accountant.customer, pharmacy)
    assert receive_event(client) == "changed"
    return client


def test_payment_sends_an_event_once_it_can_be_read(client, accountant, customer, pharmacy):
    customer.pay(pharmacy, 50_000)

    assert receive_event(client) == "changed"
    assert len(accountant.get("payments").json["items"]) == 1


def test_another_pharmacys_payment_sends_no_event(server, live, accountant, customer, pharmacy):
    live.live_server.heartbeat_seconds = 1
    client = live.subscribe(accountant.customer, pharmacy)
    receive_event(client)

    customer.pay(server.create_pharmacy(), 50_000)

    assert receive_event(client) == "heartbeat"


def test_staff_of_another_pharmacy_are_refused(server, live, customer, pharmacy):
    server.create_pharmacy(owner=customer)

    assert receive_event(live.subscribe(customer, pharmacy)) == CloseCode.POLICY_VIOLATION


def test_removed_staff_are_disconnected(client, owner, accountant):
    owner.remove_member(accountant)

    assert receive_event(client) == CloseCode.POLICY_VIOLATION


def test_signed_out_session_gets_no_further_event(client, accountant, customer, pharmacy):
    accountant.customer.post("/auth/sign-out")

    customer.pay(pharmacy, 50_000)

    assert receive_event(client) == CloseCode.POLICY_VIOLATION


@pytest.mark.parametrize("message", ["hello", "{}", b"\xff"])
def test_malformed_subscription_is_refused(live, message):
    client = live.connect()

    client.send(message)

    assert receive_event(client) == CloseCode.POLICY_VIOLATION


def test_payment_made_during_a_restart_is_announced_on_reconnection(
    live, client, accountant, customer, pharmacy
):
    live.stop()
    assert receive_event(client) == CloseCode.GOING_AWAY
    customer.pay(pharmacy, 50_000)
    live.start()

    assert receive_event(live.subscribe(accountant.customer, pharmacy)) == "changed"
    assert len(accountant.get("payments").json["items"]) == 1


def test_clients_are_dropped_while_the_database_connection_is_lost(
    live, client, context, accountant, pharmacy
):
    context.session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )

    assert receive_event(client) == CloseCode.GOING_AWAY
    assert receive_event(live.subscribe(accountant.customer, pharmacy)) == "changed"
