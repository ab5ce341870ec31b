import re
from urllib.parse import urlsplit

from pydantic import HttpUrl, ValidationError

from larkline.core.settings import Settings

# Leaves room for the label of the TXT record within the DNS limit of 253.
MAX_HOSTNAME_LENGTH = 240
# Two or more labels. The last starts with a letter, which excludes IP addresses.
HOSTNAME_PATTERN = re.compile(r"([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{1,62}")


def normalize_hostname(text: str) -> str | None:
    """Return the lower-case IDNA hostname in text, which may be a URL, or None."""
    url = text.strip() if "://" in text else f"https://{text.strip()}"
    try:
        parsed_url = HttpUrl(url)
    except ValidationError:
        return None
    hostname = (parsed_url.host or "").removesuffix(".")
    is_valid = len(hostname) <= MAX_HOSTNAME_LENGTH and HOSTNAME_PATTERN.fullmatch(hostname)
    # An email address parses as a URL with a username.
    return hostname if is_valid and parsed_url.username is None else None


def get_server_hostname(settings: Settings) -> str:
    return urlsplit(settings.public_url).hostname or ""


def parse_custom_hostname(settings: Settings, host_header: str) -> str | None:
    """Return the hostname in host_header, or None if it addresses the server itself."""
    hostname = normalize_hostname(host_header)
    return None if hostname == get_server_hostname(settings) else hostname
