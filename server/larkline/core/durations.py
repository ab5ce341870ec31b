MINUTES_PER_HOUR = 60


def format_duration(minutes: int) -> str:
    """Return "90 min", or "2 hours" for a whole number of hours above one."""
    hours, remainder_min = divmod(minutes, MINUTES_PER_HOUR)
    return f"{hours} hours" if hours > 1 and remainder_min == 0 else f"{minutes} min"
