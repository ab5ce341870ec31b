import pytest
from pydantic import ValidationError

from larkline.campaigns.content import EmailContent, TextMessageContent, build_message_parts
from larkline.campaigns.marketing_messages import queue_marketing_messages
from larkline.models.campaigns import SkipReason
from larkline.models.messaging import Message
from larkline.runtime.context import get_settings
from tests.clock import NOW
from tests.factories.contacts import create_contact


def queue_content(session, workspace, contact, content):
    parts = build_message_parts(get_settings(session), workspace, content)
    return queue_marketing_messages(session, workspace, [contact], parts, NOW)[contact.id]


def queue_email_content(session, workspace, contact, body):
    content = EmailContent(subject="News", body=body)
    return session.get(Message, queue_content(session, workspace, contact, content))


def test_blank_merge_value_uses_fallback(session, workspace):
    contact = create_contact(session, workspace, first_name="")

    message = queue_email_content(session, workspace, contact, "<p>Hi {first_name|there}</p>")

    assert message.body == "Hi there"


def test_merge_value_is_escaped_in_html_part(session, workspace):
    contact = create_contact(session, workspace, first_name="<b>Ann</b>")

    message = queue_email_content(session, workspace, contact, "<p>Hi {first_name}</p>")

    assert "Hi &lt;b&gt;Ann&lt;/b&gt;" in message.html_body


def test_template_syntax_is_not_evaluated(session, workspace, contact):
    message = queue_email_content(session, workspace, contact, "<p>{{ 7 * 7 }}</p>")

    assert "{{ 7 * 7 }}" in message.html_body


def test_email_layout_has_postal_address(session, workspace, contact):
    message = queue_email_content(session, workspace, contact, "<p>Hi</p>")

    assert workspace.postal_address in message.html_body


def test_text_to_contact_without_phone_is_skipped(session, workspace):
    contact = create_contact(session, workspace)

    result = queue_content(session, workspace, contact, TextMessageContent(body="Hi"))

    assert result == SkipReason.NO_ADDRESS


def test_content_rejects_unknown_merge_field():
    with pytest.raises(ValidationError, match="unknown_merge_field"):
        TextMessageContent(body="Hi {frist_name}")
