import pytest

from tests.factories.contact_imports import (
    get_counts,
    import_file,
    list_issues,
    load_only_contact,
)


def test_unusable_phone_beside_email_is_warning(client):
    result = import_file(client, "Email,Phone\nann@example.com,call me\n")

    assert get_counts(result) == (1, 0, 0)
    assert list_issues(client, result) == [(2, "invalid_phone", False)]


def test_row_without_identifier_is_rejected_with_row_number(client):
    result = import_file(client, "Clients\nName,Email\nAnn,ann@example.com\n\nBo,\n")

    assert list_issues(client, result) == [(5, "missing_identifier", True)]


def test_counts_add_up_to_data_rows(client):
    result = import_file(client, "Name,Email\nA,a@example.com\n\nA,a@example.com\nB,\nC,c@\n")

    assert sum(get_counts(result)) == result["rowCount"] == 4


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ("x" * 201 + ",", "text_truncated"),
        ("Ann,someday", "invalid_date"),
        ("Ann,,vip", "extra_cells"),
    ],
)
def test_dropped_value_is_warning(client, cells, expected_code):
    result = import_file(client, f"Email,Name,Created\nann@example.com,{cells}\n")

    assert list_issues(client, result) == [(2, expected_code, False)]


def test_nul_character_is_removed(client, session):
    import_file(client, "Email,Name\nann@example.com,An\x00n\n")

    assert load_only_contact(session).first_name == "Ann"


def test_rejected_rows_file_has_reasons_and_only_mapped_columns(client):
    result = import_file(client, "Name,Diagnosis,Email\n=1+1,private,ann@\n")

    response = client.get(f"/contact-imports/{result['id']}/rejected-rows.csv")

    assert response.content.decode("utf-8-sig").splitlines() == [
        "Row,Reason,Name,Email",
        "2,The email address isn’t valid,'=1+1,ann@",
    ]
