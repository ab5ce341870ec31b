TUESDAY_MORNING_EVENT = ("DTSTART:20270112T140000Z", "DTEND:20270112T150000Z")


def build_feed(*event_lines, uid="event@example.com"):
    """Return an iCalendar file with one event."""
    lines = [
        "BEGIN:VCALENDAR",
        "BEGIN:VEVENT",
        f"UID:{uid}",
        *event_lines,
        "END:VEVENT",
        "END:VCALENDAR",
    ]
    return "\r\n".join(lines)
