"""The log format of every server process. It omits all text that could quote a request or a row.

An exception's message can hold any value: PostgreSQL, for one, prints the whole failing row.
"""

import logging
import time
import traceback

from vezne.request_log import current_request_id


def describe_exception_type(error: BaseException) -> str:
    """Return the type of error, with the identifiers of a PostgreSQL or an OS error."""
    identifiers = [
        f"{name}={value}"
        for name in ("sqlstate", "constraint_name", "errno")
        if (value := getattr(error, name, None))
    ]
    return " ".join([f"{type(error).__module__}.{type(error).__qualname__}", *identifiers])


def list_related_exceptions(error: BaseException) -> list[BaseException]:
    """Return error, its causes and the members of its groups, each once."""
    errors = [error]
    for current in errors:
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        for related in (current.__cause__ or current.__context__, *members):
            if related is not None and related not in errors:
                errors.append(related)
    return errors


def format_traceback(error: BaseException) -> str:
    return "\nCaused by ".join(
        f"{describe_exception_type(related)}\n"
        + "".join(traceback.format_tb(related.__traceback__)).rstrip()
        for related in list_related_exceptions(error)
    )


def format_message(record: logging.LogRecord) -> str:
    """Of a library's record, keep only the first line of its template, without the arguments."""
    if record.name.partition(".")[0] == "vezne":
        return record.getMessage()
    return str(record.msg).partition("\n")[0]


class RedactingFormatter(logging.Formatter):
    converter = staticmethod(time.gmtime)

    def format(self, record: logging.LogRecord) -> str:
        fields = [self.formatTime(record, "%Y-%m-%dT%H:%M:%SZ"), record.levelname, record.name]
        if request_id := current_request_id.get():
            fields.append(f"request_id={request_id}")
        line = " ".join([*fields, format_message(record)])
        error = record.exc_info[1] if record.exc_info else None
        return line if error is None else f"{line}\n{format_traceback(error)}"


def configure_logging() -> None:
    """Log to stderr. Libraries stay at WARNING, because they log URLs and payloads below it."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("vezne").setLevel(logging.INFO)
    logging.captureWarnings(True)
