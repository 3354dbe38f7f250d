"""Garbage collector settings for the processes that run loads."""

import gc

ALLOCATIONS_PER_COLLECTION = 500_000


def tune_garbage_collector() -> None:
    """Collect rarely: a load creates millions of tuples, and none is part of a cycle."""
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
