import subprocess

import pytest

from tests.mail_servers import MAIL_HOST


@pytest.fixture(scope="session")
def certificate_path(tmp_path_factory):
    """A PEM file with a private key and a self-signed certificate for MAIL_HOST."""
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout - -out -"
    names = ["-subj", f"/CN={MAIL_HOST}", "-addext", f"subjectAltName=DNS:{MAIL_HOST}"]
    path.write_bytes(
        subprocess.run([*command.split(), *names], check=True, capture_output=True).stdout
    )
    return path


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
