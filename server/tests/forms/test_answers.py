import pytest

from larkline.core.errors import InvalidInputError
from larkline.core.templates import environment
from larkline.forms.answers import (
    get_visitor_error_texts,
    read_posted_answers,
    validate_answers,
)
from larkline.forms.fields import FormField
from tests.factories.forms import build_field


def build_fields(**overrides):
    return [FormField.model_validate(build_field(options=["Yes", "No"]) | overrides)]


def render_fields(fields, answers, errors):
    return environment.get_template("forms/fields.html").module.render_form_fields(
        fields, answers, errors
    )


@pytest.mark.parametrize(
    ("field_type", "answer", "expected"),
    [
        ("text", "  Launch  ", "Launch"),
        ("long_text", "x" * 201, "x" * 201),
        ("email", " Ann@Example.COM", "ann@example.com"),
        ("phone", "020 7946 0958", "+442079460958"),
        ("choice", "Yes", "Yes"),
        ("checkbox", None, False),
    ],
)
def test_valid_answer_is_normalized(field_type, answer, expected):
    assert validate_answers(build_fields(type=field_type), {"goal": answer}, "GB") == {
        "goal": expected
    }


@pytest.mark.parametrize(
    ("field_type", "answer", "expected_code"),
    [
        ("text", "  ", "required"),
        ("text", "x" * 201, "string_too_long"),
        pytest.param("long_text", "x" * 5001, "string_too_long", id="long_text"),
        ("text", ["Launch"], "invalid_answer"),
        ("email", "ann@", "invalid_email"),
        ("phone", "555", "invalid_phone"),
        ("choice", "Maybe", "invalid_choice"),
        ("checkbox", False, "check_required"),
        ("checkbox", "false", "invalid_answer"),
    ],
)
def test_invalid_answer_names_its_field(field_type, answer, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        validate_answers(build_fields(type=field_type, required=True), {"goal": answer}, "US")

    assert raised.value.fields == {"answers.goal": expected_code}


def test_blank_and_unknown_answers_are_dropped():
    assert validate_answers(build_fields(), {"goal": "", "other": "x"}, "US") == {}


@pytest.mark.parametrize(("form_data", "expected"), [({"answers.goal": "on"}, True), ({}, False)])
def test_posted_checkbox_is_read_as_bool(form_data, expected):
    assert read_posted_answers(build_fields(type="checkbox"), form_data) == {"goal": expected}


@pytest.mark.parametrize("field_type", ["text", "long_text", "choice", "checkbox"])
def test_template_escapes_user_text(field_type):
    markup = '"><b>bold'
    fields = build_fields(type=field_type, label=markup, options=[markup])

    assert "<b>" not in render_fields(fields, {"goal": markup}, {})


def test_template_shows_answer_with_its_error():
    error = InvalidInputError("invalid_answers", "", {"answers.goal": "invalid_email"})

    html = render_fields(
        build_fields(type="email"), {"goal": "ann@"}, get_visitor_error_texts(error)
    )

    assert 'value="ann@"' in html
    assert 'aria-invalid="true"' in html
    assert "Please enter an email address" in html
