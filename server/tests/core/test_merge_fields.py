import pytest

from larkline.core.merge_fields import list_unknown_merge_fields, substitute_merge_fields


@pytest.mark.parametrize(
    ("text", "first_name", "expected"),
    [
        ("Hi {first_name|there}", "Ann", "Hi Ann"),
        ("Hi {first_name|there}", "", "Hi there"),
        ("Hi {first_name}", None, "Hi "),
        ("{first_name}", "{first_name|again}", "{first_name|again}"),
        ("{other} {{ 1 + 1 }} {first_name.upper}", "Ann", "{other} {{ 1 + 1 }} {first_name.upper}"),
    ],
)
def test_substitute_merge_fields(text, first_name, expected):
    assert substitute_merge_fields(text, {"first_name": first_name}) == expected


def test_list_unknown_merge_fields_omits_known_names():
    assert list_unknown_merge_fields("{first_name} {nmae|x}", ["first_name"]) == ["nmae"]
