"""Defaults for `gunicorn`, run from this directory. Command-line options override them."""

import os

wsgi_app = "medivi.wsgi:app"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Threads keep a worker responsive while a request waits for the bank or for a row lock.
worker_class = "gthread"
threads = 4
control_socket_disable = True
