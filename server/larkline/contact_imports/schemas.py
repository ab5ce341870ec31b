from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from larkline.contact_imports.dates import DateOrder
from larkline.contact_imports.targets import ImportTarget
from larkline.core.schemas import ApiModel, ShortText
from larkline.models.contact_imports import ImportIssueCode, ImportStatus
from larkline.models.contacts import Stage
from larkline.tags.schemas import TagNames

MAX_COLUMN_COUNT = 1_000
MAX_STAGE_VALUE_COUNT = 50


class ImportEncoding(StrEnum):
    """Each value is the name of a Python codec."""

    UTF_8 = "utf_8"
    UTF_16 = "utf_16"
    WESTERN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    TURKISH = "cp1254"
    MAC_ROMAN = "mac_roman"
    JAPANESE = "cp932"
    CHINESE = "gb18030"


class ImportLayout(ApiModel):
    encoding: ImportEncoding
    delimiter: str
    header_row_number: int = Field(description="The rows after this one are data.")
    headers: list[str] = Field(description="Blank for a file without a header row.")


class ImportColumnMapping(ApiModel):
    """A column with neither value is left out."""

    target: ImportTarget | None = None
    custom_field_id: UUID | None = None

    @model_validator(mode="after")
    def check_single_destination(self) -> Self:
        if self.target and self.custom_field_id:
            raise ValueError("target and customFieldId are mutually exclusive")
        return self

    @property
    def is_mapped(self) -> bool:
        return bool(self.target or self.custom_field_id)


class ImportColumn(ImportColumnMapping):
    header: str
    sample: str
    date_order: DateOrder | None = Field(description="The order that the column's values prove.")
    ambiguous_date: str | None = Field(description="A value that needs the dateOrder option.")


class ImportEncodingUpdate(ApiModel):
    encoding: ImportEncoding


class ImportOptions(ApiModel):
    tags: TagNames = Field(default_factory=list)
    stage_by_value: dict[ShortText, Stage] = Field(
        default_factory=dict, max_length=MAX_STAGE_VALUE_COUNT
    )
    date_order: DateOrder | None = None
    is_everyone_unsubscribed: bool = False
    starts_automations: bool = False


class ImportStageValue(ApiModel):
    value: str
    row_count: int
    stage: Stage


class ImportPreview(ApiModel):
    row_count: int = Field(description="The rows that were counted, from the start of the file.")
    new_count: int
    merged_count: int
    rejected_count: int
    opted_out_count: int
    stage_values: list[ImportStageValue]


class ContactImportSummary(ApiModel):
    id: UUID
    file_name: str
    status: ImportStatus
    row_count: int
    processed_row_count: int
    imported_count: int
    merged_count: int
    rejected_count: int
    warning_count: int
    removed_count: int
    created_at: datetime


class ContactImportResponse(ContactImportSummary):
    layout: ImportLayout
    columns: list[ImportColumn]
    preview: ImportPreview | None


class ImportIssueResponse(ApiModel):
    id: int
    row_number: int
    code: ImportIssueCode
    reason: str
    value: str
    is_rejected: bool
