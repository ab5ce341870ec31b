from datetime import date

from larkline.bookings.schemas import AppointmentSummary
from larkline.core.schemas import ApiModel


class SetupProgress(ApiModel):
    has_contacts: bool
    has_funnel: bool
    has_booking_type: bool
    has_payment_account: bool


class DailyRevenue(ApiModel):
    day: date
    amount_minor: int


class RecentRevenue(ApiModel):
    total_minor: int
    previous_total_minor: int
    days: list[DailyRevenue]


class DueFollowUps(ApiModel):
    count: int
    oldest_names: list[str]


class DashboardResponse(ApiModel):
    setup: SetupProgress
    new_lead_count: int
    unread_conversation_count: int
    failed_refund_count: int
    today_appointments: list[AppointmentSummary]
    upcoming_appointments: list[AppointmentSummary]
    revenue: RecentRevenue
    follow_ups: DueFollowUps
