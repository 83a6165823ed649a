import socket

import pytest

from tests.production.installation import build_environment, run_vezne
from vezne.settings import Settings, load_settings


@pytest.fixture
def environment(empty_database_urls, tmp_path):
    return build_environment(empty_database_urls.runtime, tmp_path)


def test_missing_settings_are_named(environment):
    del environment["SECRET_KEY"], environment["SMTP_HOST"]

    result = run_vezne(environment, "serve")

    assert result.returncode == 1
    assert result.stderr.splitlines() == [
        "Missing or invalid environment variables:",
        "  SECRET_KEY: Field required",
        "  SMTP_HOST: Field required",
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short-secret"),
        ("DATABASE_URL", "postgresql://vezne:short-secret@localhost:port/vezne"),
        ("DATABASE_URL", "mysql://vezne:short-secret@localhost/vezne"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: Value ") as exit_info:
        load_settings(Settings)

    assert "short-secret" not in str(exit_info.value)


def test_unwritable_photo_directory_is_reported_in_one_line(environment, tmp_path):
    (tmp_path / "file").touch()
    photo_directory = tmp_path / "file" / "photos"

    result = run_vezne({**environment, "PHOTO_DIRECTORY": str(photo_directory)}, "serve")

    assert result.returncode == 1
    assert result.stderr == f"Cannot write to PHOTO_DIRECTORY {photo_directory}: Not a directory\n"


def test_unreachable_database_is_reported_in_one_line(tmp_path):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/vezne"

        result = run_vezne(build_environment(database_url, tmp_path), "migrate")

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith("Cannot use the database in DATABASE_URL: ")


def test_unmigrated_database_is_reported_in_one_line(environment):
    result = run_vezne(environment, "serve")

    assert result.returncode == 1
    assert result.stderr == "The database in DATABASE_URL needs `vezne migrate`.\n"
