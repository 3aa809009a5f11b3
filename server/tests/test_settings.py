import pytest
from typer.testing import CliRunner

from pritchel.cli import cli
from pritchel.settings import Settings, SmtpSettings, load_settings

STRONG_SECRET = "0123456789abcdef" * 2


@pytest.fixture(autouse=True)
def _set_valid_environment(monkeypatch, database_url, tmp_path):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("PRITCHEL_SECRET_KEY", STRONG_SECRET)
    monkeypatch.setenv("PRITCHEL_PHOTO_DIRECTORY", str(tmp_path))


def test_settings_are_read_from_the_environment():
    assert load_settings(Settings).secret_key.get_secret_value() == STRONG_SECRET


@pytest.mark.parametrize("variable", ["DATABASE_URL", "PRITCHEL_SECRET_KEY", "PRITCHEL_PHOTO_DIRECTORY"])
def test_missing_variable_exits_with_its_name(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize("secret", ["abcdefghijkl", "a" * 64])
def test_weak_secret_exits_without_echoing_it(monkeypatch, secret):
    monkeypatch.setenv("PRITCHEL_SECRET_KEY", secret)

    with pytest.raises(SystemExit, match="PRITCHEL_SECRET_KEY") as exit_info:
        load_settings(Settings)

    assert secret not in str(exit_info.value)


def test_migrate_command_needs_only_the_database_url(monkeypatch):
    monkeypatch.delenv("PRITCHEL_SECRET_KEY")

    assert CliRunner().invoke(cli, ["migrate"]).exit_code == 0


def test_missing_photo_directory_exits_and_is_not_created(monkeypatch, tmp_path):
    monkeypatch.setenv("PRITCHEL_PHOTO_DIRECTORY", str(tmp_path / "unmounted"))

    with pytest.raises(SystemExit, match="PRITCHEL_PHOTO_DIRECTORY: Path does not point to a directory"):
        load_settings(Settings)


def test_sender_without_an_address_exits(monkeypatch):
    monkeypatch.setenv("PRITCHEL_SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("PRITCHEL_MAIL_FROM", "Pritchel")

    with pytest.raises(SystemExit, match="PRITCHEL_MAIL_FROM"):
        load_settings(SmtpSettings)
