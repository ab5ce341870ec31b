"""Text that a client reads and that depends on an error code or a setting."""

from larkline.coupons.quotes import COUPON_ERROR_TEXTS
from larkline.forms.answers import VISITOR_TEXT_BY_ERROR_CODE
from larkline.models.availability import BookingType
from larkline.payments.checkouts import CHECKOUT_ERROR_TEXTS

MAX_CUTOFF_SHOWN_IN_HOURS = 72

TEXT_BY_ERROR_CODE = {
    **VISITOR_TEXT_BY_ERROR_CODE,
    **COUPON_ERROR_TEXTS,
    **CHECKOUT_ERROR_TEXTS,
    "required": "Please fill this in.",
    "slot_unavailable": "That time was just taken. Please pick another.",
    "package_exhausted": "You’ve booked every session in this package.",
    "rate_limited": "You have several bookings in progress. Finish one, or try again a bit later.",
    "network": "We couldn’t connect. Check your connection and try again.",
    "unknown": "That didn’t work. Please try again.",
}


def describe_change_policy(booking_type: BookingType, *, is_paid: bool) -> str:
    cutoff_min = booking_type.cancellation_cutoff_min
    deadline = f"up to {_format_cutoff(cutoff_min)} before" if cutoff_min else "until it starts"
    policy = f"Reschedule or cancel {deadline}"
    if not is_paid or booking_type.refund_percent == 100:
        return policy
    if booking_type.refund_percent == 0:
        return f"{policy}. Payments aren’t refundable."
    return f"{policy}. Cancelling refunds {booking_type.refund_percent}%."


def _format_cutoff(minutes: int) -> str:
    count, unit = minutes, "minute"
    if count % 60 == 0:
        count, unit = count // 60, "hour"
        if count > MAX_CUTOFF_SHOWN_IN_HOURS and count % 24 == 0:
            count, unit = count // 24, "day"
    return f"{count} {unit}" if count == 1 else f"{count} {unit}s"
