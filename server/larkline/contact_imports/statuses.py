"""The meaning of the values in stage, consent and opt-out columns."""

from larkline.contact_imports.row_reader import RowReader
from larkline.contact_imports.targets import ImportTarget, normalize_label
from larkline.models.contacts import Stage

ALIASES_BY_STAGE = {
    Stage.NEW: "new, new lead, lead, prospect, subscriber, open, cold",
    Stage.CONTACTED: "contacted, attempted to contact, connected, in progress, follow up",
    Stage.QUALIFIED: (
        "qualified, marketing qualified lead, sales qualified lead, opportunity, proposal sent, "
        "warm, warm lead, hot, hot lead"
    ),
    Stage.CUSTOMER: "customer, client, active client, past client, won, closed won, paid",
    Stage.LOST: "lost, closed lost, unqualified, disqualified, not interested, abandoned",
}
STAGE_BY_ALIAS = {
    normalize_label(alias): stage
    for stage, aliases in ALIASES_BY_STAGE.items()
    for alias in aliases.split(",")
}
OPT_OUT_STATUSES = {
    "unsubscribed",
    "notsubscribed",
    "nonsubscribed",
    "neversubscribed",
    "optedout",
    "cancelled",
    "canceled",
    "bounced",
    "hardbounced",
    "cleaned",
    "complained",
    "suppressed",
}
CONSENT_TARGETS = frozenset(
    {
        ImportTarget.STAGE,
        ImportTarget.EMAIL_CONSENT,
        ImportTarget.EMAIL_OPT_OUT,
        ImportTarget.SMS_CONSENT,
        ImportTarget.SMS_OPT_OUT,
        ImportTarget.ALL_OPT_OUT,
    }
)
FALSE_VALUES = {"no", "n", "false", "f", "0", "off", "disabled"}
NO_CONSENT_VALUES = FALSE_VALUES | OPT_OUT_STATUSES
NO_OPT_OUT_VALUES = FALSE_VALUES | {"subscribed", "optedin", "none", "na"}


def find_stage(cell: str) -> Stage | None:
    return STAGE_BY_ALIAS.get(normalize_label(cell))


def has_email_opt_out(row: RowReader) -> bool:
    if not row.has_any(CONSENT_TARGETS):
        return False
    stage_cells = row.get_cells(ImportTarget.STAGE)
    if any(normalize_label(cell) in OPT_OUT_STATUSES for cell in stage_cells):
        return True
    return _has_opt_out(row, ImportTarget.EMAIL_CONSENT, ImportTarget.EMAIL_OPT_OUT)


def has_sms_opt_out(row: RowReader) -> bool:
    return row.has_any(CONSENT_TARGETS) and _has_opt_out(
        row, ImportTarget.SMS_CONSENT, ImportTarget.SMS_OPT_OUT
    )


def _has_opt_out(
    row: RowReader, consent_target: ImportTarget, opt_out_target: ImportTarget
) -> bool:
    if any(normalize_label(cell) in NO_CONSENT_VALUES for cell in row.get_cells(consent_target)):
        return True
    # Any value other than a denial counts, because such a column often holds the opt-out's date.
    opt_out_cells = (*row.get_cells(opt_out_target), *row.get_cells(ImportTarget.ALL_OPT_OUT))
    return any(normalize_label(cell) not in NO_OPT_OUT_VALUES for cell in opt_out_cells)
