"""The rows behind private links, and the tokens that unlisted_examples.py refers to."""

from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

from sqlalchemy import select

from larkline.account_lifecycle.export_builder import build_next_export
from larkline.courses.invitations import queue_invitation
from larkline.media.storage import build_signed_media_url
from larkline.messaging.delivery_reports import build_report_url
from larkline.messaging.unsubscribe_links import build_unsubscribe_url
from larkline.models.courses import Enrollment, Lesson
from larkline.models.domains import Domain
from larkline.models.media import Media
from larkline.models.messaging import Message
from larkline.models.packages import Package, PackagePurchase
from larkline.models.payments import Order
from larkline.models.workspaces import Membership
from larkline.packages.links import build_purchase_url
from larkline.portal.lesson_links import create_lesson_link
from larkline.runtime.context import get_settings
from larkline.team.invitations import build_invitation_url
from tests.api_contract.examples import START_AT
from tests.clock import NOW
from tests.factories.appointments import post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.factories.courses import get_invitation_url
from tests.factories.forms import build_field
from tests.factories.funnels import (
    EMAIL_FIELD,
    build_checkout_block,
    build_content,
    create_form_block,
    create_published_funnel,
)
from tests.factories.payments import post_package_order


def create_linked_records(client, session, workspace, member):
    """Return the values of SeededValue by name."""
    form_block = create_form_block(session, workspace, [EMAIL_FIELD, build_field()])
    create_published_funnel(session, workspace, build_content(form_block, build_checkout_block()))
    post_package_order(client, _get_record(session, workspace, Package), email="client@example.com")
    payment = _get_record(session, workspace, Order).payment
    export_url = _create_export_url(client)
    urls = _build_signed_urls(session, workspace, member) | {
        "appointment": _create_appointment_url(client, session, workspace, 1, price_minor=0),
        "hold": _create_appointment_url(client, session, workspace, 2, price_minor=15_000),
        "course_invitation": _create_course_invitation_url(session, workspace, member),
        "export": export_url,
        "feed": client.put("/appointment-feed").json()["url"].removesuffix(".ics"),
        "order": payment.return_url,
    }
    return {f"{name}_token": _get_token(url) for name, url in urls.items()} | {
        "export_expires": _get_expires(export_url),
        "hostname": _get_record(session, workspace, Domain, status="verified").hostname,
        "lesson_expires": _get_expires(urls["lesson"]),
        "media_expires": _get_expires(urls["media"]),
        "payment_ref": payment.provider_ref,
        "submission_id": urls["report"].rpartition("/")[2],
    }


def _get_record(session, workspace, model, **filters):
    return session.scalar(select(model).filter_by(workspace_id=workspace.id, **filters).limit(1))


def _get_token(url):
    """Return the last long path segment. An earlier one can be a workspace id."""
    return [segment for segment in urlsplit(url).path.split("/") if len(segment) >= 32][-1]


def _get_expires(url):
    return parse_qs(urlsplit(url).query)["expires"][0]


def _build_signed_urls(session, workspace, member):
    settings = get_settings(session)
    lesson = _get_record(session, workspace, Lesson)
    media = _get_record(session, workspace, Media, is_private=True)
    purchase = _get_record(session, workspace, PackagePurchase)
    text = _get_record(session, workspace, Message, channel="sms", direction="out")
    invitation = _get_record(session, workspace, Membership, accepted_at=None)
    return {
        "lesson": create_lesson_link(None, NOW).build_url(settings, lesson, "page"),
        "media": build_signed_media_url(settings, media.id, NOW),
        "purchase": build_purchase_url(settings, purchase.id),
        "report": build_report_url(settings, text),
        "team_invitation": build_invitation_url(settings, invitation.id),
        "unsubscribe": build_unsubscribe_url(settings, workspace.id, member.email),
    }


def _create_appointment_url(client, session, workspace, day_offset, price_minor):
    booking_type = create_booking_type(session, workspace, price_minor=price_minor)
    response = post_public_booking(
        client, booking_type, START_AT + timedelta(days=day_offset), email="client@example.com"
    )
    return response.raise_for_status().json()["manageUrl"]


def _create_course_invitation_url(session, workspace, member):
    enrollment = _get_record(session, workspace, Enrollment, contact_id=member.id)
    queue_invitation(session, enrollment, member.email, NOW)
    session.commit()
    return get_invitation_url(_get_record(session, workspace, Message, contact_id=member.id))


def _create_export_url(client):
    export = client.post("/workspace/exports").raise_for_status().json()
    build_next_export(client.app.state.runtime)
    return client.post(f"/workspace/exports/{export['id']}/link").raise_for_status().json()["url"]
