"""JSON logs on standard error."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def _describe_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Log an exception's type and stack, never its text, which can quote a URL or a row."""
    exc_info = event.pop("exc_info", None)
    if exc_info:
        exception = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
        if exception is not None:
            event["exception_type"] = type(getattr(exception, "orig", exception)).__name__
            event["stack"] = [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(exception.__traceback__)
            ]
    return event


_PROCESSORS: list[structlog.typing.Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    _describe_exception,
]


def configure_logging(level: str) -> None:
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*_PROCESSORS, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
    )
    # Libraries log full URLs below ERROR.
    library_handler = logging.StreamHandler()
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=_PROCESSORS)
    )
    logging.basicConfig(level=logging.ERROR, handlers=[library_handler], force=True)
