"""Serves a WSGI application on a background thread."""

from threading import Thread

from flask import Flask
from werkzeug.serving import BaseWSGIServer, WSGIRequestHandler, make_server

from medivi_dev.environment import LOOPBACK_ADDRESS


class _QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Skip the access log, which would print SMS codes."""


def start_http_server(app: Flask, host: str = LOOPBACK_ADDRESS, port: int = 0) -> BaseWSGIServer:
    server = make_server(host, port, app, threaded=True, request_handler=_QuietRequestHandler)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.05}, daemon=True).start()
    return server


def get_server_url(server: BaseWSGIServer) -> str:
    return f"http://{server.host}:{server.port}"
