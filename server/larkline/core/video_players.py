"""Turns a link to a video on YouTube or Vimeo into the URL of its privacy-mode player."""

import re
from collections.abc import Collection
from urllib.parse import parse_qsl, urlencode, urlsplit

from larkline.core.links import normalize_web_url

YOUTUBE_PATH_PATTERN = re.compile(r"/(?:embed|live|shorts)/([A-Za-z0-9_-]{11})/?")
VIMEO_PATH_PATTERN = re.compile(r"(?:/video)?/([0-9]+)(?:/([0-9a-f]+))?/?")


def find_player_url(video_url: str) -> str | None:
    """Return None unless video_url names one video on YouTube or Vimeo."""
    url = urlsplit(normalize_web_url(video_url) or "")
    query = dict(parse_qsl(url.query))
    match url.netloc.removeprefix("www.").removeprefix("m."):
        case "youtu.be":
            return _find_youtube_player_url(f"/embed{url.path}")
        case "youtube.com" if url.path == "/watch":
            return _find_youtube_player_url(f"/embed/{query.get('v', '')}")
        case "youtube.com" | "youtube-nocookie.com":
            return _find_youtube_player_url(url.path)
        case "vimeo.com" | "player.vimeo.com":
            return _find_vimeo_player_url(url.path, query)
    return None


def add_frame_sources(content_security_policy: str, player_urls: Collection[str]) -> str:
    """Return content_security_policy, extended to allow frames from the hosts of player_urls."""
    origins = sorted({f"https://{urlsplit(url).netloc}" for url in player_urls})
    if not origins:
        return content_security_policy
    return f"{content_security_policy}; frame-src {' '.join(origins)}"


def _find_youtube_player_url(path: str) -> str | None:
    path_match = YOUTUBE_PATH_PATTERN.fullmatch(path)
    if path_match is None:
        return None
    return f"https://www.youtube-nocookie.com/embed/{path_match[1]}?playsinline=1&rel=0"


def _find_vimeo_player_url(path: str, query: dict[str, str]) -> str | None:
    path_match = VIMEO_PATH_PATTERN.fullmatch(path)
    if path_match is None:
        return None
    video_id, path_hash = path_match.groups()
    parameters = {"dnt": "1"}
    # An unlisted video plays only with its hash.
    if unlisted_hash := path_hash or query.get("h"):
        parameters["h"] = unlisted_hash
    return f"https://player.vimeo.com/video/{video_id}?{urlencode(parameters)}"
