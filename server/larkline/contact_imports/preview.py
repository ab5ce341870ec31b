from collections import Counter

from sqlalchemy.orm import Session

from larkline.contact_imports.batches import parse_batches
from larkline.contact_imports.files import get_import_path
from larkline.contact_imports.matching import ContactIndex, load_candidates
from larkline.contact_imports.rows import RowParser
from larkline.contact_imports.schemas import MAX_STAGE_VALUE_COUNT, ImportPreview, ImportStageValue
from larkline.contact_imports.statuses import find_stage
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Stage
from larkline.runtime.context import get_settings

# The index holds every counted row in memory, because a preview writes nothing.
MAX_PREVIEW_ROW_COUNT = 100_000


def compute_preview(session: Session, contact_import: ContactImport) -> ImportPreview:
    """Count what the import would do with its current columns."""
    path = get_import_path(get_settings(session), contact_import)
    parser = RowParser(session, contact_import)
    index = ContactIndex()
    stage_value_counts: Counter[str] = Counter()
    row_count = accepted_count = new_count = opted_out_count = 0
    for rows in parse_batches(path, parser, stop_index=MAX_PREVIEW_ROW_COUNT):
        accepted_rows = [row for row in rows if row.identifiers]
        index.add_contacts(
            load_candidates(session, contact_import.workspace_id, accepted_rows).values()
        )
        row_count += len(rows)
        accepted_count += len(accepted_rows)
        new_count += sum(index.match_or_add_row(row) is None for row in accepted_rows)
        opted_out_count += sum(
            row.has_email_opt_out or row.has_sms_opt_out for row in accepted_rows
        )
        stage_value_counts.update(row.stage_value for row in accepted_rows if row.stage_value)
    return ImportPreview(
        row_count=row_count,
        new_count=new_count,
        merged_count=accepted_count - new_count,
        rejected_count=row_count - accepted_count,
        opted_out_count=opted_out_count,
        stage_values=[
            ImportStageValue(value=value, row_count=count, stage=find_stage(value) or Stage.NEW)
            for value, count in stage_value_counts.most_common(MAX_STAGE_VALUE_COUNT)
        ],
    )
