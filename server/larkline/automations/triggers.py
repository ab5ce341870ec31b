"""What starts a run. Each type is an EventType value, and a null filter key matches any value."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from larkline.core.schemas import ApiModel, Name
from larkline.models.contacts import Stage
from larkline.models.payments import PaymentPurpose


class DefinitionPart(ApiModel):
    """Refuses unknown keys, because ignoring a misspelled filter key would match every event."""

    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True)


class FormTriggerFilter(DefinitionPart):
    form_id: UUID | None = None


class FormTrigger(DefinitionPart):
    type: Literal["form_submitted"]
    filter: FormTriggerFilter = Field(default_factory=FormTriggerFilter)


class TagTriggerFilter(DefinitionPart):
    tag: Name | None = None


class TagTrigger(DefinitionPart):
    type: Literal["tag_added"]
    filter: TagTriggerFilter = Field(default_factory=TagTriggerFilter)


class StageTriggerFilter(DefinitionPart):
    stage: Stage | None = None


class StageTrigger(DefinitionPart):
    type: Literal["stage_changed"]
    filter: StageTriggerFilter = Field(default_factory=StageTriggerFilter)


class AppointmentTriggerFilter(DefinitionPart):
    booking_type_id: UUID | None = None


class AppointmentTrigger(DefinitionPart):
    type: Literal[
        "booking_made", "appointment_cancelled", "appointment_completed", "appointment_no_show"
    ]
    filter: AppointmentTriggerFilter = Field(default_factory=AppointmentTriggerFilter)


class PaymentTriggerFilter(DefinitionPart):
    purpose: PaymentPurpose | None = None


class PaymentTrigger(DefinitionPart):
    type: Literal["payment_succeeded"]
    filter: PaymentTriggerFilter = Field(default_factory=PaymentTriggerFilter)


class LessonTriggerFilter(DefinitionPart):
    course_id: UUID | None = None
    lesson_id: UUID | None = None


class LessonTrigger(DefinitionPart):
    type: Literal["lesson_completed"]
    filter: LessonTriggerFilter = Field(default_factory=LessonTriggerFilter)


Trigger = Annotated[
    FormTrigger | TagTrigger | StageTrigger | AppointmentTrigger | PaymentTrigger | LessonTrigger,
    Field(discriminator="type"),
]
