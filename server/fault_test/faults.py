"""Injects faults into the processes and connections that the run itself started."""

import os
import signal
from collections import Counter
from contextlib import suppress
from random import Random
from subprocess import Popen
from threading import Event

from sqlalchemy import text

from fault_test.environment import SERVER_APPLICATION_NAME, STALL_SECONDS, Environment
from medivi_dev.production_processes import list_child_pids, start_process

JOB_WORKER_COUNT = 2

_TERMINATE_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :application_name
""")


class FaultInjector:
    def __init__(self, environment: Environment, gunicorn: Popen[bytes], random: Random) -> None:
        self._environment = environment
        self._gunicorn = gunicorn
        self._random = random
        self._job_workers = [self._start_job_worker() for _ in range(JOB_WORKER_COUNT)]
        self.fault_counts: Counter[str] = Counter()

    def _start_job_worker(self) -> Popen[bytes]:
        return start_process(["medivi.worker"], self._environment.setting_values)

    def kill_api_worker(self) -> None:
        with suppress(ProcessLookupError):
            os.kill(self._random.choice(list_child_pids(self._gunicorn.pid)), signal.SIGKILL)

    def kill_job_worker(self) -> None:
        worker = self._job_workers.pop(0)
        worker.kill()
        worker.wait()
        self._job_workers.append(self._start_job_worker())

    def terminate_database_connections(self) -> None:
        with self._environment.runtime.engine.begin() as connection:
            connection.execute(
                _TERMINATE_CONNECTIONS, {"application_name": SERVER_APPLICATION_NAME}
            )

    def stall_card_gateway(self) -> None:
        self._environment.gateway.response_delay_seconds = STALL_SECONDS

    def inject_until(self, stop_event: Event) -> None:
        faults = [
            self.kill_api_worker,
            self.kill_job_worker,
            self.terminate_database_connections,
            self.stall_card_gateway,
        ]
        while not stop_event.is_set():
            fault = self._random.choice(faults)
            fault()
            self.fault_counts[fault.__name__] += 1
            stop_event.wait(self._random.uniform(0.5, 1.5))
            self._environment.gateway.response_delay_seconds = 0

    def stop_job_workers(self) -> None:
        for worker in self._job_workers:
            worker.terminate()
            worker.wait()
