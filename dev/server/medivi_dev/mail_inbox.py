"""An SMTP server that accepts every message and keeps it in memory."""

from dataclasses import dataclass
from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailInbox:
    def __init__(self) -> None:
        self.messages: list[Mail] = []

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.messages.append(Mail(recipient, subject, body))


class _SmtpServer(ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True


def start_smtp_server(inbox: MailInbox, host: str, port: int) -> ThreadingTCPServer:
    class SmtpHandler(StreamRequestHandler):
        def handle(self) -> None:
            self.wfile.write(b"220 Medivi development inbox\r\n")
            for line in self.rfile:
                verb = line[:4].upper()
                if verb == b"QUIT":
                    self.wfile.write(b"221 Bye\r\n")
                    return
                if verb == b"DATA":
                    self.wfile.write(b"354 Send the message\r\n")
                    self.receive_message()
                self.wfile.write(b"250 OK\r\n")

        def receive_message(self) -> None:
            lines = []
            while (line := self.rfile.readline()) not in (b".\r\n", b""):
                lines.append(line.removeprefix(b"."))
            message = message_from_bytes(b"".join(lines), policy=policy.default)
            inbox.send_mail(str(message["To"]), str(message["Subject"]), message.get_content())

    server = _SmtpServer((host, port), SmtpHandler)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.05}, daemon=True).start()
    return server
