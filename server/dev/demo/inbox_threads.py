"""The text of the demo workspace's conversations and saved replies."""

from dataclasses import dataclass

from larkline.models.messaging import Channel, MessageStatus

HOUR = 60
DAY = 24 * HOUR
RECEIVED = MessageStatus.RECEIVED
DELIVERED = MessageStatus.DELIVERED
SENT = MessageStatus.SENT


@dataclass(frozen=True)
class DemoMessage:
    status: MessageStatus
    age_minutes: int
    body: str = ""
    subject: str | None = None
    is_unread: bool = False
    has_image: bool = False
    is_voicemail: bool = False
    duration_sec: int | None = None


THREADS = {
    ("Amara", Channel.SMS): [
        DemoMessage(
            RECEIVED, DAY + 95, "I sent the proposal at the new rate. Hands still shaking!"
        ),
        DemoMessage(
            DELIVERED, DAY + 80, "That's the hard part done. No follow-up discounts, promise?"
        ),
        DemoMessage(RECEIVED, DAY + 72, "Promise."),
        DemoMessage(DELIVERED, 50, "Any news? Bring the reply on Thursday, whatever it says."),
        DemoMessage(RECEIVED, 5, "They said YES. Kickoff is Thursday morning.", is_unread=True),
        DemoMessage(RECEIVED, 4, "Could we move Thursday to 2?", is_unread=True),
    ],
    ("Priya", Channel.INSTAGRAM): [
        DemoMessage(
            RECEIVED,
            5 * HOUR,
            "Made this after your post on pricing with confidence",
            has_image=True,
        ),
        DemoMessage(DELIVERED, 4 * HOUR, "Oh, that’s beautiful. Are you selling prints yet?"),
        DemoMessage(RECEIVED, 70, "Is the spring group still open?", is_unread=True),
    ],
    ("Daniel", Channel.CALL): [
        DemoMessage(DELIVERED, 4 * DAY, duration_sec=754),
        DemoMessage(RECEIVED, 3 * HOUR, duration_sec=0),
        DemoMessage(RECEIVED, 130, duration_sec=42, is_voicemail=True, is_unread=True),
    ],
    ("Sofia", Channel.EMAIL): [
        DemoMessage(
            RECEIVED,
            DAY + 6 * HOUR,
            "Hi Maya,\n\nThe guide was just what I needed. "
            "You mention a workbook on page 6. Where can I find it?\n\nSofia",
            "Your pricing guide",
        ),
        DemoMessage(
            SENT,
            DAY + 3 * HOUR,
            "Here is the workbook I promised: https://example.com/workbook\n\n"
            "Start with the floor price exercise and tell me what number you get.",
            "Re: Your pricing guide",
        ),
    ],
    ("Tom", Channel.SMS): [
        DemoMessage(
            MessageStatus.FAILED,
            DAY + 5 * HOUR,
            "Hi Tom, thanks for listening! Would a short call next week help?",
        ),
    ],
    ("Grace", Channel.FACEBOOK): [
        DemoMessage(
            RECEIVED, 2 * DAY + 90, "A client wants to pause for a month. Do I hold her spot?"
        ),
        DemoMessage(DELIVERED, 2 * DAY + 45, "Hold it once, with a return date in writing."),
        DemoMessage(RECEIVED, 2 * DAY + 30, "Thank you, that helped a lot"),
    ],
    ("Lena", Channel.EMAIL): [
        DemoMessage(
            SENT,
            9 * DAY,
            "Two things before we meet: list your best five clients, and draft the new offer.",
            "Your session notes",
        ),
        DemoMessage(
            RECEIVED, 8 * DAY, "Both done. The list surprised me!", "Re: Your session notes"
        ),
    ],
    ("Jonas", Channel.EMAIL): [
        DemoMessage(
            RECEIVED, 10 * DAY, "Will there be a replay? I had to leave early.", "Webinar replay"
        ),
    ],
}

SAVED_REPLIES = {
    "Welcome": "Lovely to hear from you! What would you most like to change in your business?",
    "Spring group": "Yes, there are a few seats left. We meet weekly for eight weeks.",
    "Running late": "I'm running about five minutes late. Thanks for waiting, see you very soon.",
}
