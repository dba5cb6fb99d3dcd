"""Production entry of the job worker (`python -m medivi.worker`). Any number may run."""

import signal

import structlog
from apscheduler.schedulers.blocking import BlockingScheduler

from medivi.adapters.registry import create_adapters
from medivi.clock import get_now
from medivi.context import Runtime
from medivi.feature import Job
from medivi.features import JOBS
from medivi.logs import configure_logging
from medivi.settings import load_settings

logger = structlog.get_logger()


def run_job(runtime: Runtime, job: Job) -> None:
    try:
        with runtime.open_context() as context:
            job.run(context)
    except Exception:
        logger.exception("job_failed", job=job.run.__name__)


def run_worker(runtime: Runtime) -> None:
    scheduler = BlockingScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=(runtime, job),
            seconds=job.interval.total_seconds(),
            next_run_time=get_now(),
        )
    signal.signal(signal.SIGTERM, lambda _signal, _frame: scheduler.shutdown(wait=False))
    logger.info("worker_started", job_count=len(JOBS))
    scheduler.start()


if __name__ == "__main__":
    settings = load_settings()
    configure_logging(settings.log_level)
    run_worker(Runtime(settings, create_adapters(settings)))
