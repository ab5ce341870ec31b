"""Turns the addresses that users type into URLs that cannot run script."""

import re
from urllib.parse import urlsplit

from pydantic import HttpUrl, ValidationError

from larkline.core.addresses import normalize_email

CONTACT_LINK_PATTERN = re.compile(r"mailto:\S+@\S+|tel:\+?[\d ()-]+")
SERVER_ASSET_PATTERN = re.compile(r"/(static|media)/[\w./-]+")
VIDEO_FILE_SUFFIXES = (".mp4", ".m4v", ".mov", ".webm")


def normalize_web_url(text: str) -> str | None:
    """Return text as an HTTP or HTTPS URL, or None. "example.com/a" gets the https scheme."""
    try:
        url = HttpUrl(text.strip() if "://" in text else f"https://{text.strip()}")
    except ValidationError:
        return None
    return str(url) if "." in (url.host or "") and url.username is None else None


def normalize_link_url(text: str) -> str | None:
    """Return the href for a web address, an email address, or a mailto or tel URL."""
    if CONTACT_LINK_PATTERN.fullmatch(text.strip()):
        return text.strip()
    if url := normalize_web_url(text):
        return url
    email = normalize_email(text)
    return f"mailto:{email}" if email else None


def normalize_asset_url(text: str) -> str | None:
    """Return the src for a web address, or for the path of an upload or of built-in artwork."""
    return text if SERVER_ASSET_PATTERN.fullmatch(text) else normalize_web_url(text)


def is_video_file(url: str) -> bool:
    return url.startswith("/media/") or urlsplit(url).path.lower().endswith(VIDEO_FILE_SUFFIXES)
