import type { Verdict } from '../../services/api/types';
import { VERDICTS } from '../../utils/labels';

/** The verdicts to show, in display order. Never empty. */
export type VerdictFilter = readonly Verdict[];

export function isFilterActive(filter: VerdictFilter): boolean {
  return filter.length < VERDICTS.length;
}

/** With every verdict shown, selects `verdict` alone. Otherwise toggles it; removing the last one shows every verdict. */
export function toggleVerdict(
  filter: VerdictFilter,
  verdict: Verdict,
): VerdictFilter {
  if (!isFilterActive(filter)) {
    return [verdict];
  }
  const nextFilter = VERDICTS.filter(candidate =>
    candidate === verdict
      ? !filter.includes(candidate)
      : filter.includes(candidate),
  );
  return nextFilter.length > 0 ? nextFilter : VERDICTS;
}
