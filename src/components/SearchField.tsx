import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ComponentProps } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { useThemeColors } from '../theme/colors';
import { shadows } from '../theme/shadows';
import { Icon } from './Icon';

interface SearchFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'className' | 'style'
> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps) {
  const colors = useThemeColors();
  return (
    <View
      className="flex-row items-center rounded-xl border border-border bg-surface pl-[15px]"
      style={shadows.low}
    >
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        // No line height: on iOS a single-line input does not center its text in one.
        className="min-h-12 min-w-0 flex-1 px-[9px] py-2 font-sans text-[1rem] text-text"
        {...inputProps}
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label="Clear text"
          onPress={() => onChangeText('')}
          className="h-12 w-12 items-center justify-center active:opacity-70"
        >
          <Icon icon={CircleX} size={18} color="textMuted" />
        </Pressable>
      )}
    </View>
  );
}
