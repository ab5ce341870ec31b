from uuid import UUID

from larkline.bookings.schemas import AppointmentSummary
from larkline.core.schemas import ApiModel
from larkline.models.funnels import FunnelStatus


class FunnelMatch(ApiModel):
    id: UUID
    name: str
    status: FunnelStatus


class CourseMatch(ApiModel):
    id: UUID
    title: str
    is_published: bool


class SearchMatches(ApiModel):
    appointments: list[AppointmentSummary]
    funnels: list[FunnelMatch]
    courses: list[CourseMatch]
