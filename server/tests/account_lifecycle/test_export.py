import csv
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest
from sqlalchemy import update

from larkline.account_lifecycle.export_builder import build_next_export, fail_abandoned_exports
from larkline.account_lifecycle.tasks import delete_expired_exports
from larkline.media.storage import get_workspace_directory
from larkline.models.account_lifecycle import WorkspaceExport
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace


def create_download_url(client, runtime):
    export_id = client.post("/workspace/exports").json()["id"]
    build_next_export(runtime)
    return client.post(f"/workspace/exports/{export_id}/link").json()["url"]


def download_archive(client, runtime):
    return ZipFile(BytesIO(client.get(create_download_url(client, runtime)).content))


def read_table(archive, table_name):
    return csv.DictReader(StringIO(archive.read(f"{table_name}.csv").decode("utf-8-sig")))


def get_latest_export(client):
    return client.get("/workspace/exports/latest").json()["export"]


def count_archives(settings, workspace):
    return len(list(get_workspace_directory(settings, workspace.id).glob("*.zip")))


@pytest.mark.parametrize("table_name", ["workspaces", "users", "contacts", "contact_tags"])
def test_table_has_only_the_rows_of_the_workspace(client, runtime, session, workspace, table_name):
    create_contact(session, workspace, tags=["vip"])
    create_contact(session, create_workspace(session), tags=["vip"])

    archive = download_archive(client, runtime)

    assert len(list(read_table(archive, table_name))) == 1


def test_formula_is_escaped(client, runtime, session, workspace):
    create_contact(session, workspace, first_name="=SUM(A1)")

    [row] = read_table(download_archive(client, runtime), "contacts")

    assert row["first_name"] == "'=SUM(A1)"


@pytest.mark.parametrize(
    ("table_name", "column_name"),
    [
        ("channel_connections", "encrypted_credentials"),
        ("external_calendars", "encrypted_url"),
        ("appointments", "visitor_hash"),
        ("payments", "checkout_url"),
        ("payments", "return_url"),
    ],
)
def test_secret_column_is_omitted(client, runtime, table_name, column_name):
    assert column_name not in read_table(download_archive(client, runtime), table_name).fieldnames


def test_tables_of_hashes_are_omitted(client, runtime):
    file_names = set(download_archive(client, runtime).namelist())

    assert file_names.isdisjoint({"refresh_tokens.csv", "sign_in_codes.csv", "opt_outs.csv"})


def test_media_file_is_included(client, runtime, media):
    archive = download_archive(client, runtime)

    assert archive.read(f"media/{media.id}-Week_1.pdf") == b"%PDF-1.7 workbook"


def test_finished_export_reports_full_progress(client, runtime):
    create_download_url(client, runtime)

    assert get_latest_export(client)["progressPercent"] == 100


def test_starting_again_returns_the_unfinished_export(client):
    first_id = client.post("/workspace/exports").json()["id"]

    assert client.post("/workspace/exports").json()["id"] == first_id


def test_unfinished_export_has_no_link(client):
    export_id = client.post("/workspace/exports").json()["id"]

    assert client.post(f"/workspace/exports/{export_id}/link").json()["code"] == "export_not_ready"


def test_link_expires_after_an_hour(client, anonymous_client, runtime, clock):
    url = create_download_url(client, runtime)

    clock.advance_time(hours=1)

    assert anonymous_client.get(url).status_code == 404


def test_link_with_a_changed_expiry_is_refused(client, anonymous_client, runtime):
    assert anonymous_client.get(create_download_url(client, runtime) + "0").status_code == 404


def test_new_export_replaces_the_previous_archive(client, runtime, settings, workspace):
    create_download_url(client, runtime)

    create_download_url(client, runtime)

    assert count_archives(settings, workspace) == 1


def test_archive_is_deleted_after_48_hours(client, runtime, settings, workspace, clock):
    create_download_url(client, runtime)
    clock.advance_time(hours=48)

    delete_expired_exports(runtime)

    assert count_archives(settings, workspace) == 0


def test_write_error_fails_the_export(client, runtime, settings, workspace):
    get_workspace_directory(settings, workspace.id).touch()
    client.post("/workspace/exports")

    with pytest.raises(OSError):
        build_next_export(runtime)

    assert get_latest_export(client)["status"] == "failed"


def test_expired_lease_fails_the_export(client, runtime, session):
    client.post("/workspace/exports")
    session.execute(update(WorkspaceExport).values(lease_expires_at=NOW))
    session.commit()

    fail_abandoned_exports(runtime)

    assert get_latest_export(client)["status"] == "failed"
