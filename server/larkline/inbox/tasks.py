from larkline.channels.token_refresh import refresh_instagram_tokens
from larkline.inbox.mailbox_polling import poll_mailboxes
from larkline.inbox.pending_social import import_social_messages
from larkline.runtime.jobs import PeriodicJob

PERIODIC_JOBS = [
    PeriodicJob(import_social_messages, interval_seconds=2),
    PeriodicJob(poll_mailboxes, interval_seconds=10),
    PeriodicJob(refresh_instagram_tokens, interval_seconds=3600),
]
