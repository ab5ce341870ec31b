from dataclasses import dataclass, fields
from datetime import date, datetime
from uuid import UUID

from larkline.core.search_text import build_search_text
from larkline.custom_fields.values import CustomValue
from larkline.models.contacts import Stage

# In order of precedence: a row is matched by the first one that it has.
IDENTIFIER_NAMES = ["email", "phone", "ig_id", "fb_id", "ig_handle"]
FILLABLE_NAMES = ["first_name", "last_name", "source", "follow_up_on", *IDENTIFIER_NAMES]

# The name of a Contact column and its value.
Identifier = tuple[str, str]


@dataclass(kw_only=True)
class ContactValues:
    """The columns of Contact that an import writes, without the cost of an ORM object."""

    id: UUID
    first_name: str
    last_name: str | None
    email: str | None
    phone: str | None
    ig_handle: str | None
    ig_id: str | None
    fb_id: str | None
    stage: Stage
    source: str
    follow_up_on: date | None
    custom_values: dict[str, CustomValue]
    created_at: datetime
    email_opt_out: bool = False
    sms_opt_out: bool = False
    search_text: str = ""

    def list_identifiers(self) -> list[Identifier]:
        return [(name, value) for name in IDENTIFIER_NAMES if (value := getattr(self, name))]

    def update_search_text(self) -> None:
        self.search_text = build_search_text(
            self.first_name, self.last_name, self.email, self.phone, self.ig_handle
        )

    def fill_blanks(self, other: "ContactValues") -> None:
        for name in FILLABLE_NAMES:
            if not getattr(self, name):
                setattr(self, name, getattr(other, name))
        self.custom_values = other.custom_values | self.custom_values
        self.update_search_text()


VALUE_NAMES = [field.name for field in fields(ContactValues)]
