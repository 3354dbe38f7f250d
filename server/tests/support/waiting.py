"""Waiting for another process."""

import time

TIMEOUT_SECONDS = 120


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition not met in {TIMEOUT_SECONDS} s"
        time.sleep(0.05)
