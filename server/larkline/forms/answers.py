"""Validating a visitor's answers, and presenting stored ones."""

from collections.abc import Mapping, Sequence

from larkline.core.addresses import format_phone_number, normalize_email, normalize_phone_number
from larkline.core.errors import InvalidInputError
from larkline.core.schemas import ApiModel
from larkline.forms.fields import FormField, FormFieldType, parse_fields
from larkline.models.forms import FormEntry

# Maps FormField.key to a bool for a checkbox, and to a string for every other type.
Answers = dict[str, str | bool]

MAX_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 5_000

VISITOR_TEXT_BY_ERROR_CODE = {
    "required": "Please answer this question.",
    "check_required": "Please check this box to continue.",
    "invalid_answer": "Please check this answer.",
    "invalid_choice": "Please pick one of the options.",
    "invalid_email": "Please enter an email address, like name@example.com.",
    "invalid_phone": "Please enter a full phone number, with its area or country code.",
    "string_too_long": "Please shorten this answer.",
}


class LabeledAnswer(ApiModel):
    label: str
    value: str


class _AnswerError(Exception):
    """The argument is a key of VISITOR_TEXT_BY_ERROR_CODE."""


def validate_answers(
    fields: Sequence[FormField], answers: Mapping[str, object], country: str
) -> Answers:
    """Return the normalized answers, without blank ones and unknown keys.

    Raises InvalidInputError whose `fields` maps "answers.<key>" to an error code.
    """
    valid_answers: Answers = {}
    error_codes: dict[str, str] = {}
    for field in fields:
        try:
            answer = _validate_answer(field, answers.get(field.key), country)
        except _AnswerError as error:
            error_codes[f"answers.{field.key}"] = str(error)
            continue
        if answer != "":
            valid_answers[field.key] = answer
    if error_codes:
        raise InvalidInputError("invalid_answers", f"Invalid answers: {error_codes}", error_codes)
    return valid_answers


def read_posted_answers(fields: Sequence[FormField], form_data: Mapping[str, object]) -> Answers:
    """Return the unvalidated values of the inputs that templates/forms/fields.html renders."""
    answers: Answers = {}
    for field in fields:
        value = form_data.get(f"answers.{field.key}")
        if field.type == FormFieldType.CHECKBOX:
            answers[field.key] = value is not None
        elif isinstance(value, str):
            answers[field.key] = value.replace("\r\n", "\n")
    return answers


def get_visitor_error_texts(error: InvalidInputError) -> dict[str, str]:
    """Return error.fields with each code replaced by the text that a visitor reads."""
    default_text = VISITOR_TEXT_BY_ERROR_CODE["invalid_answer"]
    return {
        input_name: VISITOR_TEXT_BY_ERROR_CODE.get(code, default_text)
        for input_name, code in (error.fields or {}).items()
    }


def list_labeled_answers(entry: FormEntry) -> list[LabeledAnswer]:
    """Return the answered questions of entry, worded as they were at submission."""
    return [
        LabeledAnswer(label=field.label, value=_format_for_display(field, entry.answers[field.key]))
        for field in parse_fields(entry)
        if field.key in entry.answers
    ]


def format_answer(answer: str | bool) -> str:
    if isinstance(answer, bool):
        return "Yes" if answer else "No"
    return answer


def _format_for_display(field: FormField, answer: str | bool) -> str:
    text = format_answer(answer)
    return format_phone_number(text) if field.type == FormFieldType.PHONE else text


def _validate_answer(field: FormField, answer: object, country: str) -> str | bool:
    if field.type == FormFieldType.CHECKBOX:
        if not isinstance(answer, bool | None):
            raise _AnswerError("invalid_answer")
        if field.required and not answer:
            raise _AnswerError("check_required")
        return bool(answer)
    if not isinstance(answer, str | None):
        raise _AnswerError("invalid_answer")
    text = (answer or "").replace("\x00", "").strip()
    if text:
        return _validate_text(field, text, country)
    if field.required:
        raise _AnswerError("required")
    return ""


def _validate_text(field: FormField, text: str, country: str) -> str:
    max_length = MAX_LONG_TEXT_LENGTH if field.type == FormFieldType.LONG_TEXT else MAX_TEXT_LENGTH
    if len(text) > max_length:
        raise _AnswerError("string_too_long")
    match field.type:
        case FormFieldType.EMAIL:
            normalized_text = normalize_email(text)
        case FormFieldType.PHONE:
            normalized_text = normalize_phone_number(text, country)
        case FormFieldType.CHOICE:
            normalized_text = text if text in (field.options or []) else None
        case _:
            normalized_text = text
    if normalized_text is None:
        raise _AnswerError(f"invalid_{field.type}")
    return normalized_text
