from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from larkline.models.messaging import Message
from tests.factories.appointments import post_public_booking


@pytest.fixture
def logo_url(client):
    image_file = BytesIO()
    Image.new("RGB", (64, 64)).save(image_file, "PNG")
    media = client.post("/media", files={"file": ("logo.png", image_file.getvalue())}).json()
    brand = {"color": "#9a3f1e", "fontPair": "bold", "logoMediaId": media["id"]}
    return client.put("/brand", json=brand).json()["logoUrl"]


def test_logo_is_served_without_a_session(anonymous_client, logo_url):
    assert anonymous_client.get(logo_url).headers["content-type"].startswith("image/")


def test_booking_page_shows_the_logo(anonymous_client, free_type, logo_url):
    assert f'src="{logo_url}"' in anonymous_client.get(f"/book/{free_type.id}").text


def test_confirmation_shows_the_logo(anonymous_client, session, free_type, logo_url):
    post_public_booking(anonymous_client, free_type)

    html = session.scalar(select(Message.html_body).where(Message.address == "ann@example.com"))
    assert f'src="{logo_url}"' in html
