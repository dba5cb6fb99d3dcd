import codecs

import pytest

from medivi.ledger import statements
from medivi.pharmacies.settings import PharmacySettings


def test_export_is_utf8_with_a_byte_order_mark_in_the_requests_language(
    owner, customer, pharmacy, set_time
):
    day = set_time(1, "09:12:30")
    reference = customer.pay(pharmacy, 186_000, note='Đơn "1042", thuốc ho').json["reference"]

    content = owner.customer.get(
        f"/pharmacies/{pharmacy.id}/payments/export", headers={"Accept-Language": "vi"}
    ).data

    assert content.startswith(codecs.BOM_UTF8)
    assert content.decode("utf-8-sig").split("\r\n") == [
        "Thời gian,Mã giao dịch,Nguồn tiền,Khách hàng,Nội dung,Trạng thái,"
        "Số tiền (VND),Thực nhận (VND)",
        f"{day} 09:12:30,{reference},Ví,NG*** HƯỜNG •••• {customer.user.wallet_account_no[-4:]},"
        '"Đơn ""1042"", thuốc ho",Đã nhận,186000,186000',
        "",
    ]


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+84912345678", "'+84912345678"),
        ("-2 viên", "'-2 viên"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'=1+1"),
        ("thuốc;=1+1", "thuốc;'=1+1"),
        ("1+1=2; thuốc ho", "1+1=2; thuốc ho"),
    ],
)
def test_note_stays_text(owner, customer, pharmacy, note, expected):
    customer.pay(pharmacy, 10_000, note=note)

    assert owner.export_rows()[0]["Note"] == expected


def test_payer_name_stays_text(server, owner, pharmacy):
    server.create_customer(balance=10_000, full_name="=1+1").pay(pharmacy, 10_000)

    assert owner.export_rows()[0]["Customer"].startswith("'=")


def test_export_spans_batches(owner, customer, pharmacy, monkeypatch):
    monkeypatch.setattr(statements, "_STREAM_BATCH_SIZE", 2)
    for amount in (1_000, 2_000, 3_000):
        customer.pay(pharmacy, amount)

    assert [row["Amount (VND)"] for row in owner.export_rows()] == ["3000", "2000", "1000"]


def test_period_over_the_row_limit_is_refused(server, owner, customer, pharmacy):
    server.override_settings(pharmacies=PharmacySettings(max_export_row_count=1))
    for amount in (1_000, 2_000):
        customer.pay(pharmacy, amount)

    assert owner.get("payments/export").json["code"] == "export_too_large"
