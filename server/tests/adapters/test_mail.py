from dataclasses import replace
from datetime import timedelta

import pytest

from medivi.adapters.mail import SmtpMailSender
from medivi.mail.models import OutboxMessage
from medivi.mail.outbox import queue_operator_mail, send_queued_mail
from medivi_dev.mail_inbox import Mail, MailInbox, start_smtp_server
from tests.support.concurrency import run_concurrently


@pytest.fixture
def smtp_inbox(server):
    inbox = MailInbox()
    smtp_server = start_smtp_server(inbox, "127.0.0.1", 0)
    host, port = smtp_server.server_address
    sender = SmtpMailSender(host, port, False, "", "", "server@medivi.example")
    server.runtime.adapters = replace(server.runtime.adapters, mail=sender)
    yield inbox
    smtp_server.shutdown()
    smtp_server.server_close()


def queue_mail(server, subject="Subject", body="Body"):
    server.run_job(lambda context: queue_operator_mail(context, subject, body))


def test_vietnamese_mail_arrives_over_smtp(server, smtp_inbox):
    queue_mail(server, "Khiếu nại", "Nhà thuốc")

    server.run_job(send_queued_mail)

    expected = Mail("operator@medivi.example", "[Medivi] Khiếu nại", "Nhà thuốc\r\n")
    assert smtp_inbox.messages == [expected]


def test_line_break_in_a_subject_adds_no_header(server, smtp_inbox):
    queue_mail(server, "Name\r\nTo: other@medivi.example")

    server.run_job(send_queued_mail)

    assert smtp_inbox.messages[0].subject == "[Medivi] Name To: other@medivi.example"


@pytest.mark.parametrize("name", ["=?utf-8?q?a=0AX-Added:_b?=", "=?utf-8?b?/w==?= Bình"])
def test_encoded_word_in_a_subject_is_not_decoded(server, smtp_inbox, name):
    queue_mail(server, name)

    server.run_job(send_queued_mail)

    assert smtp_inbox.messages[0].subject.replace(" ", "") == f"[Medivi]{name}".replace(" ", "")


def test_unsendable_mail_does_not_block_later_mail(server, smtp_inbox):
    invalid_message = OutboxMessage(recipient="line\nbreak", subject="Invalid", body="Body")
    server.run_job(lambda context: context.session.add(invalid_message))
    queue_mail(server, "Valid")

    server.run_job(send_queued_mail)

    assert [mail.subject for mail in smtp_inbox.messages] == ["[Medivi] Valid"]


def test_two_workers_send_each_mail_once(server):
    for index in range(10):
        queue_mail(server, body=str(index))

    run_concurrently([lambda: server.run_job(send_queued_mail)] * 2)

    assert sorted(mail.body for mail in server.fakes.mail.messages) == list("0123456789")


def test_undelivered_mail_is_retried_later(server, clock, monkeypatch):
    def refuse_connection(*_arguments):
        raise ConnectionRefusedError

    queue_mail(server)
    with monkeypatch.context() as patch:
        patch.setattr(server.fakes.mail, "send_mail", refuse_connection)
        server.run_job(send_queued_mail)
    clock.shift(timedelta(minutes=1))

    server.run_job(send_queued_mail)

    assert len(server.fakes.mail.messages) == 1
