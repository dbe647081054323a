import time


def get_server_time() -> int:
    """Returns the current time in epoch milliseconds."""
    return time.time_ns() // 1_000_000
