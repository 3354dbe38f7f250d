"""Inspection histories whose violations agree with their results."""

import datetime
from collections.abc import Iterator
from random import Random

from dev.sample_feeds.records import Inspection, Outcome, Violation
from dev.sample_feeds.violations import CRITICAL_VIOLATIONS, MINOR_VIOLATIONS

# Ranges of critical and minor violations. Their points fall in the matching band of every source.
VIOLATION_COUNTS = {
    Outcome.GOOD: ((0, 1), (0, 3)),
    Outcome.FAIR: ((2, 3), (3, 5)),
    Outcome.POOR: ((5, 6), (3, 5)),
    Outcome.CLOSED: ((7, 8), (6, 7)),
}
EARLIER_OUTCOMES = (Outcome.GOOD,) * 5 + (Outcome.FAIR,) * 2 + (Outcome.POOR,)


def create_history(
    random: Random,
    inspection_ids: Iterator[int],
    outcome: Outcome,
    latest_date: datetime.date,
    earlier_cycle_count: int,
) -> list[Inspection]:
    """Return inspections that end in `outcome` on `latest_date`, newest first."""
    if outcome is Outcome.NOT_INSPECTED:
        return []
    if outcome is Outcome.NOT_RATED:
        cycles = [[Outcome.FAIR]]
    else:
        cycles = [list_current_cycle(random, outcome)]
        for earlier_outcome in random.choices(EARLIER_OUTCOMES, k=earlier_cycle_count):
            follow_ups = [] if earlier_outcome is Outcome.GOOD else [Outcome.GOOD]
            cycles.append([earlier_outcome, *follow_ups])

    inspections = []
    date = latest_date
    for cycle in cycles:
        for index, result in reversed(list(enumerate(cycle))):
            is_follow_up = index > 0
            violations = sample_violations(random, result)
            inspections.append(
                Inspection(next(inspection_ids), date, result, is_follow_up, violations)
            )
            interval = random.randint(10, 35) if is_follow_up else random.randint(170, 330)
            date -= datetime.timedelta(days=interval)
    return inspections


def list_current_cycle(random: Random, outcome: Outcome) -> list[Outcome]:
    """Return the results of the latest routine inspection and of its follow-up, if any."""
    if outcome in (Outcome.GOOD, Outcome.CLOSED):
        return [outcome]
    # New York awards a B or a C, or leaves a grade pending, only at a re-inspection.
    routine_result = random.choice((Outcome.FAIR, Outcome.POOR))
    return [routine_result, Outcome.FAIR if outcome is Outcome.PENDING else outcome]


def sample_violations(random: Random, outcome: Outcome) -> tuple[Violation, ...]:
    critical_range, minor_range = VIOLATION_COUNTS[outcome]
    critical = random.sample(CRITICAL_VIOLATIONS, random.randint(*critical_range))
    minor = random.sample(MINOR_VIOLATIONS, random.randint(*minor_range))
    return tuple(sorted(critical + minor))
