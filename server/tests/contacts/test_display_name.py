import pytest

from larkline.models.contacts import Contact


@pytest.mark.parametrize(
    ("phone", "expected"),
    [("+12025550143", "+1 202-555-0143"), ("+9991234567", "+9991234567")],
    ids=["known_country_code", "unknown_country_code"],
)
def test_display_name_falls_back_to_the_formatted_phone(phone, expected):
    assert Contact(first_name="", phone=phone).display_name == expected
