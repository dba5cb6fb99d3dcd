"""Runs the production entries on loopback, for the benchmarks and the fault test."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import Any

from medivi_dev.api_client import ApiClient
from medivi_dev.databases import SERVER_DIRECTORY
from medivi_dev.environment import DATA_DIRECTORY, LOOPBACK_ADDRESS

LOG_PATH = DATA_DIRECTORY / "production-processes.log"
_STARTUP_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return int(listener.getsockname()[1])


def start_process(arguments: list[str], setting_values: dict[str, Any]) -> subprocess.Popen[bytes]:
    """Run `python -m <arguments>` with `setting_values` as its environment variables."""
    environment = os.environ | {
        f"MEDIVI_{name.upper()}": str(value) for name, value in setting_values.items()
    }
    environment["DATABASE_URL"] = environment.pop("MEDIVI_DATABASE_URL")
    LOG_PATH.parent.mkdir(exist_ok=True)
    with LOG_PATH.open("a") as log_file:
        return subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stderr=log_file,
        )


def _wait_until_healthy(port: int) -> None:
    deadline = time.monotonic() + _STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            with closing(ApiClient(port)) as client:
                client.call("GET", "/health")
        except OSError:
            time.sleep(0.2)
        else:
            return
    raise TimeoutError(f"the API did not start on port={port}; see {LOG_PATH}")


@contextmanager
def run_gunicorn(port: int, setting_values: dict[str, Any]) -> Iterator[subprocess.Popen[bytes]]:
    # A benchmark leaves one server's connection idle while it times the other server.
    options = ["--bind", f"{LOOPBACK_ADDRESS}:{port}", "--keep-alive", "600"]
    process = start_process(["gunicorn", *options], setting_values)
    try:
        _wait_until_healthy(port)
        yield process
    finally:
        process.terminate()
        process.wait()


def list_child_pids(pid: int) -> list[int]:
    output = subprocess.run(["pgrep", "-P", str(pid)], capture_output=True, check=False).stdout
    return [int(line) for line in output.split()]


def get_resident_megabytes(pid: int) -> float:
    return int(subprocess.check_output(["ps", "-o", "rss=", "-p", str(pid)])) / 1024
