import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useGeocodeQuery } from '../../hooks/useGeocodeQuery';
import { useRetainedData } from '../../hooks/useRetainedData';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { GeocodeResult } from '../../services/api/types';
import { GeocodeSuggestions } from './GeocodeSuggestions';
import { useAndroidBack } from './useAndroidBack';

const KEYBOARD_GAP = 8;
const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

interface MapSearchProps {
  /** The area whose results come first. */
  areaId: string | undefined;
  onSelectResult(result: GeocodeResult): void;
  /** The controls below the field, which the suggestions replace during a search. */
  children: ReactNode;
}

/** Covers the map with the search field and `children`, and lets other touches through. */
export function MapSearch({
  areaId,
  onSelectResult,
  children,
}: MapSearchProps) {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const [text, setText] = useState('');
  // `submitted` takes the first result as soon as it arrives.
  const [mode, setMode] = useState<'closed' | 'editing' | 'submitted'>(
    'closed',
  );
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText, DEBOUNCE_MS);
  const queryText = mode === 'submitted' ? trimmedText : debouncedText;
  const hasQuery = mode !== 'closed' && trimmedText.length >= MIN_QUERY_LENGTH;
  const query = useGeocodeQuery(
    hasQuery && queryText.length >= MIN_QUERY_LENGTH
      ? { q: queryText, areaId }
      : null,
  );
  const results = useRetainedData(query)?.results;

  const close = useCallback(() => {
    Keyboard.dismiss();
    setMode('closed');
    setText('');
  }, []);
  useAndroidBack(mode !== 'closed', close);
  // Closes on leaving the tab, so that the suggestions do not hide the card of "Open in Map".
  useFocusEffect(useCallback(() => close, [close]));

  const selectResult = useCallback(
    (result: GeocodeResult) => {
      close();
      onSelectResult(result);
    },
    [close, onSelectResult],
  );

  const submittedResult =
    mode === 'submitted' ? query.data?.results[0] : undefined;
  useEffect(() => {
    if (submittedResult) {
      selectResult(submittedResult);
    }
  }, [submittedResult, selectResult]);

  return (
    <View
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top + 8 }]}
    >
      {mode !== 'closed' && (
        <Pressable
          role="button"
          aria-label="Close search"
          onPress={close}
          className="absolute inset-0 bg-background/70"
        />
      )}
      <View className="px-5">
        <SearchField
          label="Address or neighborhood"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onFocus={() => setMode('editing')}
          onChangeText={nextText => {
            setText(nextText);
            setMode('editing');
          }}
          onSubmitEditing={() => (hasQuery ? setMode('submitted') : close())}
        />
      </View>
      {mode === 'closed' ? (
        children
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={KEYBOARD_GAP}
          style={[styles.suggestions, { marginBottom: tabBarInset }]}
        >
          <GeocodeSuggestions
            hasQuery={hasQuery}
            results={results}
            error={query.error}
            onRetry={query.refetch}
            onSelectResult={selectResult}
          />
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flex: 1, pointerEvents: 'box-none' },
});
