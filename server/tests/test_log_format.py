import logging

import pytest

from vezne.log_format import RedactingFormatter


def format_record(name, message, *arguments, error=None):
    exc_info = (type(error), error, None) if error else None
    record = logging.LogRecord(name, logging.ERROR, "", 0, message, arguments, exc_info)
    return RedactingFormatter().format(record)


def build_chained_error():
    error = RuntimeError("Jonas Weber")
    error.__cause__ = KeyError("Jonas Weber")
    return error


def test_own_record_keeps_its_arguments():
    assert format_record("vezne.scheduler", "status=%d", 404).endswith("status=404")


def test_library_record_loses_its_arguments():
    assert "Weber" not in format_record("uvicorn.error", "Rejected %s", "/patients?q=Weber")


@pytest.mark.parametrize(
    "error",
    [
        KeyError("Jonas Weber"),
        build_chained_error(),
        ExceptionGroup("Jonas Weber", [KeyError("Jonas Weber")]),
    ],
    ids=["single", "chained", "grouped"],
)
def test_exception_keeps_its_type_and_loses_its_message(error):
    text = format_record("vezne.scheduler", "Job failed", error=error)

    assert "KeyError" in text
    assert "Weber" not in text
