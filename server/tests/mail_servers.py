"""Dovecot and aiosmtpd on loopback, with TLS and a login, as a workspace's mail host."""

import grp
import imaplib
import os
import pwd
import signal
import ssl
import tempfile
from contextlib import contextmanager
from pathlib import Path

from larkline.integrations.address_guard import AddressGuard, AddressGuardSettings
from larkline.providers.email import MailServer
from tests.loopback_programs import (
    TIMEOUT_SECONDS,
    find_free_port,
    is_port_open,
    run_program,
    wait_until,
)
from tests.smtp_server import run_smtp_server

MAIL_HOST = "mail.example.com"
PASSWORD = "app-password"
DOVECOT_CONFIG = """
base_dir = {directory}/run
state_dir = {directory}/state
log_path = /dev/stderr
protocols = imap
listen = 127.0.0.1
ssl_cert = <{certificate_path}
ssl_key = <{certificate_path}
auth_failure_delay = 0
first_valid_uid = 1
default_internal_user = {user}
default_internal_group = {group}
default_login_user = {user}
mail_location = maildir:{directory}/%u
passdb {{
  driver = static
  args = password={password}
}}
userdb {{
  driver = static
  args = uid={user} gid={group}
}}
service anvil {{
  chroot =
  unix_listener anvil-auth-penalty {{
    mode = 0
  }}
}}
service imap-login {{
  chroot =
  inet_listener imap {{
    port = {starttls}
  }}
  inet_listener imaps {{
    port = {tls}
  }}
}}
"""


def create_loopback_guard():
    settings = AddressGuardSettings(allowed_private_networks=["127.0.0.1/32"])
    return AddressGuard(settings, lambda hostname: ["127.0.0.1"])


def build_mail_server(port, **overrides):
    defaults = {"host": MAIL_HOST, "security": "starttls", "username": "maya", "password": PASSWORD}
    return MailServer(port=port, **defaults | overrides)


@contextmanager
def run_dovecot(certificate_path):
    """Yield the port of each security mode."""
    # Dovecot refuses to read mail as root.
    user = pwd.getpwnam("nobody") if os.getuid() == 0 else pwd.getpwuid(os.getuid())
    ports = {"starttls": find_free_port(), "tls": find_free_port()}
    with tempfile.TemporaryDirectory(ignore_cleanup_errors=True) as directory:
        os.chown(directory, user.pw_uid, user.pw_gid)
        config_path = Path(directory, "dovecot.conf")
        config_path.write_text(
            DOVECOT_CONFIG.format(
                directory=directory,
                certificate_path=certificate_path,
                user=user.pw_name,
                group=grp.getgrgid(user.pw_gid).gr_name,
                password=PASSWORD,
                **ports,
            )
        )
        with run_program(["/usr/sbin/dovecot", "-F", "-c", config_path], signal.SIGTERM):
            wait_until(lambda: is_port_open(ports["starttls"]))
            yield ports


def append_email(server, content):
    with imaplib.IMAP4("127.0.0.1", server.port, timeout=TIMEOUT_SECONDS) as client:
        client.login(server.username, server.password)
        client.append("INBOX", None, None, content)


def run_submission_server(certificate_path):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path)
    return run_smtp_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        auth_callback=lambda mechanism, username, password: password == PASSWORD.encode(),
    )
