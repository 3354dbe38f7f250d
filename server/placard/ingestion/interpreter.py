"""Interpreter settings for the processes that run loads."""

import gc
import sys

# A load creates millions of tuples, and none is part of a reference cycle.
ALLOCATIONS_PER_COLLECTION = 500_000
# At the default of 5 ms, a thread that parses delays each database round trip of another by that.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0002


def tune_interpreter() -> None:
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
