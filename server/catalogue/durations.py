def format_duration(duration_sec: int) -> str:
    return f"{duration_sec // 60}:{duration_sec % 60:02}"


def round_to_minutes(duration_sec: int) -> int:
    """Rounds half up, as the app does; round() would turn 630 s into 10 minutes."""
    return (duration_sec + 30) // 60
