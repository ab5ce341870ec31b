"""A tracked link names its destination by an index into Campaign.link_urls, never by a URL."""

import dataclasses
import html
import re

from larkline.campaigns.content import MessageParts, build_campaign_parts, render_email_layout
from larkline.core.settings import Settings
from larkline.models.campaigns import Campaign
from larkline.models.messaging import Channel

# sanitize_rich_text writes every link in this form. A URL with a merge field is not tracked.
WEB_LINK_PATTERN = re.compile(r'<a href="(?P<url>https?://[^"{]+)">', re.IGNORECASE)
# The merge field that identifies the recipient in a tracked link.
MESSAGE_ID_FIELD = "message_id"


def list_link_urls(sanitized_html: str) -> list[str]:
    return [html.unescape(url) for url in WEB_LINK_PATTERN.findall(sanitized_html)]


def build_tracked_parts(settings: Settings, campaign: Campaign) -> MessageParts:
    """Return the parts of a started campaign, with the web links of its HTML part replaced."""
    parts = build_campaign_parts(settings, campaign)
    if campaign.channel != Channel.EMAIL:
        return parts
    tracked_html = _replace_links(settings, campaign)
    return dataclasses.replace(
        parts, html_body=render_email_layout(settings, campaign.workspace, tracked_html)
    )


def _replace_links(settings: Settings, campaign: Campaign) -> str:
    def build_tracked_link(match: re.Match[str]) -> str:
        index = campaign.link_urls.index(html.unescape(match["url"]))
        path = f"/campaign-links/{campaign.id.hex}/{index}/{{{MESSAGE_ID_FIELD}}}"
        return f'<a href="{settings.public_url}{path}">'

    return WEB_LINK_PATTERN.sub(build_tracked_link, campaign.body)
