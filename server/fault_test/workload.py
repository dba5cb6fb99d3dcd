"""Sends money operations as a client on a bad connection does: it retries, then resolves."""

import time
from contextlib import suppress
from dataclasses import dataclass
from random import Random
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID, uuid4

from fault_test.environment import Environment
from medivi_dev.api_client import ApiClient
from medivi_dev.fake_gateway.cards import CARDS_BY_NUMBER
from medivi_dev.money_operations import CardHolder, Operation, OperationKind

MAX_SEND_COUNT = 3
MAX_RESOLVE_COUNT = 100
RETRY_DELAY_SECONDS = 0.2
# Success, then delay, lost request, refusal and lost response.
_BANK_NUMBER_SUFFIXES = ["0001"] * 12 + ["9202", "9408", "9422", "9504"]


@dataclass(frozen=True)
class Outcome:
    """`transaction_id` is None if the server said that the operation did not happen."""

    operation: Operation
    transaction_id: UUID | None
    was_retried: bool


def plan_operations(environment: Environment, count: int, random: Random) -> list[Operation]:
    """Every amount is unique, so that a duplicate shows without the idempotency table."""
    kinds = [*OperationKind, OperationKind.CARD_LOAD, OperationKind.WALLET_PAYMENT]
    operations = []
    for index in range(count):
        payer, recipient = random.sample(environment.holders, 2)
        pharmacy_code = random.choice(environment.pharmacy_codes)
        suffix = random.choice(_BANK_NUMBER_SUFFIXES)
        operations.append(
            Operation(random.choice(kinds), 10_000 + index, payer, recipient, pharmacy_code, suffix)
        )
    return operations


class Phone:
    def __init__(self, environment: Environment, holder: CardHolder, random: Random) -> None:
        self._environment = environment
        self._holder = holder
        self._random = random
        self._client = ApiClient(environment.port)

    def run_operation(self, operation: Operation) -> Outcome:
        key = uuid4()
        for send_index in range(MAX_SEND_COUNT):
            try:
                transaction = self._send_operation(operation, key)
            except OSError:
                time.sleep(RETRY_DELAY_SECONDS)
                continue
            if transaction is not None or send_index == 0:
                return self._finish_operation(operation, transaction, send_index > 0)
            # A refusal of a retry says nothing about the earlier request.
            break
        return self._finish_operation(operation, self._resolve_key(key), was_retried=True)

    def _send_operation(self, operation: Operation, key: UUID) -> dict[str, Any] | None:
        """Return the transaction, or None after a refusal; raise `OSError` if it is unknown."""
        with self._environment.runtime.open_context() as context:
            self._holder.customer.build_fresh_confirmation(context)
        path, body = operation.build_request(self._client)
        reply = self._client.send_request("POST", path, self._holder.session_token, body, key)
        if reply.status >= 500:
            raise ConnectionError(f"POST {path} returned {reply.status}")
        result: dict[str, Any] = reply.parse_json()
        return result.get("transaction", result) if reply.status < 300 else None

    def _resolve_key(self, key: UUID) -> dict[str, Any] | None:
        for _ in range(MAX_RESOLVE_COUNT):
            with suppress(OSError):
                path = f"/idempotency-keys/{key}/resolve"
                reply = self._client.call("POST", path, self._holder.session_token)
                transaction: dict[str, Any] | None = reply.parse_json()["transaction"]
                return transaction
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"key={key} was not resolved in {MAX_RESOLVE_COUNT} attempts")

    def _finish_operation(
        self, operation: Operation, transaction: dict[str, Any] | None, was_retried: bool
    ) -> Outcome:
        if transaction is None:
            return Outcome(operation, None, was_retried)
        transaction_id = UUID(transaction["id"])
        if checkout := transaction.get("checkout"):
            self._pay_at_gateway(checkout["url"], transaction_id)
        return Outcome(operation, transaction_id, was_retried)

    def _pay_at_gateway(self, checkout_url: str, transaction_id: UUID) -> None:
        """If the checkout page does not open, the order is abandoned."""
        gateway = self._environment.gateway
        with suppress(OSError):
            self._client.call("GET", urlsplit(checkout_url)._replace(scheme="", netloc="").geturl())
            if order := gateway.orders.get(transaction_id.hex):
                gateway.charge_card(order, self._random.choice(list(CARDS_BY_NUMBER.values())))
