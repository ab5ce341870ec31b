import pytest

from larkline.inbox.email_parsing import parse_email
from tests.factories.messaging import build_delivery_report, build_mime_email

QUOTE = "On Mon, Jan 11, 2027 at 9:00 AM Maya <maya@example.com> wrote:\n> Does Friday work?\n"


def parse_body(body, subtype="plain"):
    return parse_email(build_mime_email(body, subtype=subtype).as_bytes()).body


def test_quote_below_the_reply_is_trimmed():
    assert parse_body(f"Yes, it does.\n\n{QUOTE}") == "Yes, it does."


def test_reply_below_the_quote_keeps_the_full_text():
    assert parse_body(f"{QUOTE}\nYes, it does.") == f"{QUOTE}\nYes, it does."


def test_answers_inside_the_quote_are_kept():
    assert "Friday works." in parse_body(
        f"See below.\n\n{QUOTE}\nFriday works.\n\n> And the time?\n> Two?\n"
    )


def test_html_body_becomes_text():
    html = "<style>p{}</style><p id=a>Tea &amp; <b>cake</b></p>Ann<blockquote>Old</blockquote>"

    assert parse_body(html, "html") == "Tea & cake\nAnn"


@pytest.mark.parametrize(
    "headers",
    [{"Auto-Submitted": "auto-replied"}, {"List-Id": "<news.example.com>"}, {"Precedence": "bulk"}],
)
def test_automated_email_is_ignored(headers):
    assert parse_email(build_mime_email(headers=headers).as_bytes()) is None


def test_unknown_charset_is_read_as_utf8():
    content = "From: ann@example.com\nContent-Type: text/plain; charset=none\n\nZoë".encode()

    assert parse_email(content).body == "Zoë"


def test_raw_utf8_sender_name_is_decoded():
    assert parse_email("From: Zoë <zoe@example.com>\n\nHi".encode()).sender_name == "Zoë"


def test_nul_character_is_dropped():
    assert parse_email(b"From: ann@example.com\n\nH\0i").body == "Hi"


def test_delay_report_is_not_a_bounce():
    assert (
        parse_email(build_delivery_report("<1@example.com>", "4.4.1", "delayed").encode()) is None
    )


def test_text_is_cut_at_20000_characters():
    assert len(parse_body("a" * 20_001)) == 20_000


def test_attachments_after_the_tenth_are_dropped():
    email = build_mime_email()
    for index in range(11):
        email.add_attachment("Notes", filename=f"{index}.txt")

    assert len(parse_email(email.as_bytes()).files) == 10
