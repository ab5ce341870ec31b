import re
from datetime import date
from uuid import UUID

from fastapi import Request
from sqlalchemy import text
from sqlalchemy.orm import Session

# "cubot" is a phone brand.
BOT_USER_AGENT_PATTERN = re.compile(
    r"(?<!cu)bot\b|crawl|spider|slurp|preview|facebookexternalhit|whatsapp/|embedly"
    r"|lighthouse|pingdom|uptime|curl/|wget/"
)

# Every visitor to a page updates the same row. With synchronous_commit off for the transaction,
# its lock is not held while the log is flushed; a database crash can lose the last few visits.
_INCREMENT_VISIT_COUNT = text("""
    INSERT INTO daily_page_visits (page_id, day, visit_count) VALUES (:page_id, :day, 1)
    ON CONFLICT (page_id, day) DO UPDATE SET visit_count = daily_page_visits.visit_count + 1
    RETURNING set_config('synchronous_commit', 'off', true)
""")


def is_human_visit(request: Request) -> bool:
    user_agent = request.headers.get("User-Agent", "").lower()
    is_bot = not user_agent or BOT_USER_AGENT_PATTERN.search(user_agent) is not None
    is_prefetch = "prefetch" in request.headers.get("Sec-Purpose", "")
    return request.method == "GET" and not is_bot and not is_prefetch


def increment_visit_count(session: Session, page_id: UUID, day: date) -> None:
    session.execute(_INCREMENT_VISIT_COUNT, {"page_id": page_id, "day": day})
