from larkline.models.contacts import Contact


def test_phone_with_an_unknown_country_code_is_shown_unformatted():
    assert Contact(first_name="", phone="+9991234567").display_name == "+9991234567"
