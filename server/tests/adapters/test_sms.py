import traceback

import pytest
import requests
import responses

from medivi.adapters.sms import KannelSmsSender, SmsDeliveryError

URL = "http://127.0.0.1:13013/cgi-bin/sendsms"
sender = KannelSmsSender("http://127.0.0.1:13013", "medivi", "gateway-password", "Medivi")


@responses.activate
def test_message_is_sent_as_ascii_with_an_encoded_plus():
    responses.get(URL, status=202)

    sender.send_sms("+84912345678", "Mã đăng nhập", 5)

    assert "to=%2B84912345678&text=Ma+dang+nhap&validity=5" in responses.calls[0].request.url


@responses.activate
@pytest.mark.parametrize("status", [200, 400, 403, 503])
def test_any_status_but_202_is_a_failure(status):
    responses.get(URL, status=status)

    with pytest.raises(SmsDeliveryError, match=str(status)):
        sender.send_sms("+84912345678", "text", 5)


@responses.activate
def test_network_failure_does_not_quote_the_url():
    responses.get(URL, body=requests.ConnectionError(f"{URL}?password=gateway-password"))

    with pytest.raises(SmsDeliveryError) as raised:
        sender.send_sms("+84912345678", "text", 5)

    assert "gateway-password" not in "".join(traceback.format_exception(raised.value))
