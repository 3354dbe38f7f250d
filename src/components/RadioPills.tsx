import { View } from 'react-native';

import { FilterPill } from './FilterPill';

interface RadioPillsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  selectedOption: Option;
  onSelect(option: Option): void;
}

/** A wrapping row of pills, of which exactly one is selected. */
export function RadioPills<Option extends string>({
  label,
  options,
  optionLabels,
  selectedOption,
  onSelect,
}: RadioPillsProps<Option>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-x-2"
    >
      {options.map(option => (
        <FilterPill
          key={option}
          role="radio"
          label={optionLabels[option]}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}
