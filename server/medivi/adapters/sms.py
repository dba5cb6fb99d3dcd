"""SMS through Kannel's `sendsms` interface."""

from http import HTTPStatus
from typing import Protocol

import requests

from medivi.text import convert_to_ascii

_TIMEOUT_SECONDS = 8


class SmsDeliveryError(Exception):
    """The gateway refused the message or did not answer."""


class SmsSender(Protocol):
    def send_sms(self, phone: str, text: str, validity_minutes: int) -> None: ...


class KannelSmsSender:
    def __init__(self, base_url: str, username: str, password: str, sender_name: str) -> None:
        self._url = f"{base_url}/cgi-bin/sendsms"
        self._account_parameters = {"username": username, "password": password, "from": sender_name}

    def send_sms(self, phone: str, text: str, validity_minutes: int) -> None:
        parameters = self._account_parameters | {
            "to": phone,
            "text": convert_to_ascii(text),
            "validity": str(validity_minutes),
        }
        try:
            response = requests.get(self._url, params=parameters, timeout=_TIMEOUT_SECONDS)
        except requests.RequestException as error:
            # The exception text quotes the URL, which holds the password and the message.
            raise SmsDeliveryError(f"sendsms failed with {type(error).__name__}") from None
        if response.status_code != HTTPStatus.ACCEPTED:
            raise SmsDeliveryError(f"sendsms returned status_code={response.status_code}")
