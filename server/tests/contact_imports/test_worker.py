from uuid import UUID

import pytest
from sqlalchemy import select

from larkline.contact_imports.batches import BATCH_SIZE
from larkline.contact_imports.files import get_import_path
from larkline.contact_imports.leases import LEASE_DURATION, claim_import
from larkline.contact_imports.runner import MAX_ATTEMPT_COUNT, LeaseLostError, run_import
from larkline.contact_imports.tasks import compute_pending_previews, run_started_imports
from larkline.core.errors import InvalidInputError
from larkline.models.events import Event, EventType
from tests.factories.contact_imports import (
    create_draft,
    get_counts,
    get_import,
    import_file,
    load_only_contact,
    load_tags,
    start_import,
)

TAGGED_ROW = "Email,Tags\nann@example.com,vip\n"
# The third batch is parsed, and fails, in the transaction of the second.
INTERRUPTED_ROW_COUNT = 2 * BATCH_SIZE + 10


def build_file(row_count):
    return "Email,Tags\n" + "".join(f"user{index}@example.com,vip\n" for index in range(row_count))


def list_unprocessed_event_types(session):
    return session.scalars(select(Event.type).where(Event.processed_at.is_(None))).all()


def interrupt_after_first_batch(runtime):
    claimed = claim_import(runtime)
    path = get_import_path(runtime.settings, claimed)
    content = path.read_text()
    path.write_text(content + '"unclosed')
    with pytest.raises(InvalidInputError):
        run_import(runtime, claimed)
    path.write_text(content)


def test_4000_rows_trigger_no_automation(client, session):
    import_file(client, build_file(4000))

    assert list_unprocessed_event_types(session) == []


def test_option_records_trigger_event_once_per_added_tag(client, session):
    import_file(client, TAGGED_ROW + "ann@example.com,VIP\n", startsAutomations=True)

    assert list_unprocessed_event_types(session) == [EventType.TAG_ADDED]


def test_contact_records_its_import(client, session):
    result = import_file(client, TAGGED_ROW)

    assert load_only_contact(session).import_id == UUID(result["id"])


def test_option_tags_everyone(client, session):
    import_file(client, TAGGED_ROW, tags=["January list"])

    assert load_tags(session, load_only_contact(session)) == ["January list", "vip"]


def test_second_start_is_refused(client):
    result = import_file(client, TAGGED_ROW)

    assert start_import(client, result).status_code == 409


def test_worker_counts_preview_of_long_file(client, runtime):
    draft = create_draft(client, build_file(BATCH_SIZE) + "user0@example.com,\n")

    compute_pending_previews(runtime)

    preview = get_import(client, draft)["preview"]
    assert (preview["newCount"], preview["mergedCount"]) == (BATCH_SIZE, 1)


def test_interrupted_import_resumes_after_last_batch(client, runtime, clock):
    started = start_import(client, create_draft(client, build_file(INTERRUPTED_ROW_COUNT))).json()
    interrupt_after_first_batch(runtime)
    assert get_import(client, started)["processedRowCount"] == BATCH_SIZE
    clock.advance_time(seconds=LEASE_DURATION.seconds)

    run_started_imports(runtime)

    assert get_counts(get_import(client, started)) == (INTERRUPTED_ROW_COUNT, 0, 0)


def test_leased_import_is_not_claimed_again(client, runtime):
    start_import(client, create_draft(client, TAGGED_ROW))
    claim_import(runtime)

    assert claim_import(runtime) is None


def test_worker_that_lost_its_lease_stops(client, runtime, clock):
    start_import(client, create_draft(client, build_file(INTERRUPTED_ROW_COUNT)))
    stale_claim = claim_import(runtime)
    clock.advance_time(seconds=LEASE_DURATION.seconds)
    interrupt_after_first_batch(runtime)

    with pytest.raises(LeaseLostError):
        run_import(runtime, stale_claim)


def test_import_fails_after_max_attempts(client, runtime, clock):
    started = start_import(client, create_draft(client, TAGGED_ROW)).json()
    for _ in range(MAX_ATTEMPT_COUNT):
        claim_import(runtime)
        clock.advance_time(seconds=LEASE_DURATION.seconds)

    run_started_imports(runtime)

    assert get_import(client, started)["status"] == "failed"
