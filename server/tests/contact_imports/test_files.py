import io
import sys
from datetime import UTC, date, datetime

import pytest
from openpyxl import Workbook

from larkline.contact_imports.files import MAX_FILE_BYTE_COUNT
from larkline.contact_imports.tasks import delete_expired_imports
from larkline.media.storage import get_workspace_directory
from tests.factories.contact_imports import (
    create_draft,
    get_counts,
    import_file,
    load_only_contact,
    run_draft,
    upload_file,
)

TEXT = "Name,Email,Phone,Created\nZoë Müller,zoe@example.com,(202) 555-0143,2024-03-25\n"
CREATED_AT = datetime(2024, 3, 25, 4, tzinfo=UTC)


def build_workbook(*, extra_cell=None):
    workbook = Workbook()
    workbook.active.append(["The list is on the next sheet"])
    sheet = workbook.create_sheet()
    sheet.append(["Name", "Email", "Phone", "Created"])
    sheet.append(["Zoë Müller", "zoe@example.com", 2025550143, date(2024, 3, 25)])
    if extra_cell:
        sheet[extra_cell] = "x"
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


def list_stored_files(settings, workspace):
    return list(get_workspace_directory(settings, workspace.id).glob("imports/*"))


EQUIVALENT_FILES = {
    "utf_8": TEXT,
    "utf_8_bom": TEXT.encode("utf-8-sig"),
    "utf_16": TEXT.encode("utf-16"),
    "windows_1252": TEXT.encode("cp1252"),
    "semicolons": TEXT.replace(",", ";"),
    "tabs": TEXT.replace(",", "\t"),
    "vertical_bars": TEXT.replace(",", "|"),
    "padded_cells": TEXT.replace(",", " , "),
    "crlf": TEXT.replace("\n", "\r\n"),
    "cr": TEXT.replace("\n", "\r"),
    "blank_rows": TEXT.replace("\n", "\n\n,,,\n"),
    "title": f"Clients; spring, 2026\n\n{TEXT}",
    "separator_line": "sep=;\n" + TEXT.replace(",", ";"),
    "upper_case_header": TEXT.replace("Email", "E-MAIL_ADDRESS"),
    "unknown_headers": TEXT.replace("Email", "Correo").replace("Phone", "Móvil"),
    "repeated_header": TEXT + "Name,Email,Phone,Created\n",
    "day_first_date": TEXT.replace("2024-03-25", "25.03.2024"),
    "xlsx": build_workbook(),
}
REFUSED_FILES = {
    "empty": (b"", "file_empty"),
    "blank_lines": ("\n \n", "file_empty"),
    "header_only": ("Email,Name\n", "import_no_rows"),
    "prose": ("Dear Ann,\nthank you for coming.\n", "import_not_tabular"),
    "binary": (bytes(range(256)) * 8, "import_not_tabular"),
    "json": ('[{"name": "Ann", "email": "ann@example.com"}]', "import_not_tabular"),
    "vcard": ("BEGIN:VCARD\nEMAIL;TYPE=HOME:ann@example.com\nEND:VCARD", "import_not_tabular"),
    "unclosed_quote": ('Email,Name\na@example.com,"Ann\nb@example.com,Bo\n', "import_malformed"),
    "too_many_columns": ("Email" + ",x" * 1000 + "\na@example.com", "import_too_many_columns"),
    "truncated_workbook": (build_workbook()[:2000], "import_workbook_unreadable"),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_equivalent_file_gives_same_contact(client, session, name):
    result = import_file(client, EQUIVALENT_FILES[name])

    contact = load_only_contact(session)
    assert get_counts(result) == (1, 0, 0)
    assert (contact.display_name, contact.email) == ("Zoë Müller", "zoe@example.com")
    assert (contact.phone, contact.created_at) == ("+12025550143", CREATED_AT)


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_unusable_file_is_refused_and_not_stored(client, settings, workspace, name):
    content, expected_code = REFUSED_FILES[name]

    response = upload_file(client, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert list_stored_files(settings, workspace) == []


@pytest.mark.skipif(sys.platform != "linux", reason="macOS refuses the converter's memory limit")
def test_workbook_that_exhausts_memory_is_refused(client):
    response = upload_file(client, build_workbook(extra_cell="XFD1048576"))

    assert response.json()["code"] == "import_workbook_unreadable"


def test_workbook_that_exceeds_the_timeout_is_refused(client, monkeypatch):
    monkeypatch.setattr("larkline.contact_imports.files.CONVERSION_TIMEOUT_SECONDS", 0)

    response = upload_file(client, build_workbook())

    assert response.json()["code"] == "import_workbook_unreadable"


def test_oversized_file_is_refused(client):
    response = upload_file(client, bytes(MAX_FILE_BYTE_COUNT + 1))

    assert (response.status_code, response.json()["code"]) == (413, "import_too_large")


def test_file_without_header_keeps_first_row(client):
    result = import_file(client, "Ann,ann@example.com\nBo,bo@example.com\n")

    assert get_counts(result) == (2, 0, 0)


def test_chosen_encoding_replaces_detected_one(client, session):
    draft = create_draft(client, "Name,Email\nŁucja,lucja@example.com\n".encode("cp1250"))
    client.put(f"/contact-imports/{draft['id']}/encoding", json={"encoding": "cp1250"})

    run_draft(client, draft)

    assert load_only_contact(session).first_name == "Łucja"


def test_impossible_encoding_is_refused(client):
    draft = create_draft(client, TEXT)

    response = client.put(f"/contact-imports/{draft['id']}/encoding", json={"encoding": "utf_16"})

    assert response.json()["code"] == "import_wrong_encoding"


def test_file_is_deleted_after_import(client, settings, workspace):
    import_file(client, TEXT)

    assert list_stored_files(settings, workspace) == []


def test_discarding_draft_deletes_file(client, settings, workspace):
    draft = create_draft(client, TEXT)

    client.delete(f"/contact-imports/{draft['id']}")

    assert list_stored_files(settings, workspace) == []


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 1), (25, 0)])
def test_draft_expires_after_one_day(
    client, runtime, clock, workspace, age_hours, expected_file_count
):
    create_draft(client, TEXT)
    clock.advance_time(hours=age_hours)

    delete_expired_imports(runtime)

    assert len(list_stored_files(runtime.settings, workspace)) == expected_file_count
