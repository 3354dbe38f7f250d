import { ScrollView } from 'react-native';

import { FilterPill } from '../../components/FilterPill';
import { VERDICT_LABELS, VERDICTS } from '../../utils/labels';
import {
  isFilterActive,
  toggleVerdict,
  type VerdictFilter,
} from './verdictFilter';

interface VerdictFilterBarProps {
  filter: VerdictFilter;
  onChange(filter: VerdictFilter): void;
}

export function VerdictFilterBar({ filter, onChange }: VerdictFilterBarProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="mt-1.5 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-5"
    >
      {VERDICTS.map(verdict => (
        <FilterPill
          key={verdict}
          role="checkbox"
          label={VERDICT_LABELS[verdict]}
          accessibilityHint={
            isFilterActive(filter) ? undefined : 'Shows only these places'
          }
          verdict={verdict}
          isSelected={filter.includes(verdict)}
          onPress={() => onChange(toggleVerdict(filter, verdict))}
        />
      ))}
    </ScrollView>
  );
}
