import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '../../components/SearchField';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useGeocodeQuery } from '../../hooks/useGeocodeQuery';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { useRetainedData } from '../../hooks/useRetainedData';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { GeocodeResult } from '../../services/api/types';
import {
  getQueryHint,
  normalizeQuery,
  QUERY_DEBOUNCE_MS,
} from '../../utils/queryText';
import { GeocodeSuggestions } from './GeocodeSuggestions';

const KEYBOARD_GAP = 8;
const EMPTY_FIELD_HINT = 'Type a neighborhood, street, address or postcode.';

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
  // A KeyboardAvoidingView would mount on focus, which on iOS is too late for `keyboardWillShow`.
  const bottomInset = Math.max(
    useTabBarInset(),
    useKeyboardInset() + KEYBOARD_GAP,
  );
  const [text, setText] = useState('');
  // `submitted` takes the first result as soon as it arrives.
  const [mode, setMode] = useState<'closed' | 'editing' | 'submitted'>(
    'closed',
  );
  const typedQuery = normalizeQuery(text);
  const hint = getQueryHint(typedQuery);
  const validQuery = hint ? null : typedQuery;
  const debouncedQuery = useDebouncedValue(validQuery, QUERY_DEBOUNCE_MS);
  const q = mode === 'submitted' ? validQuery : validQuery && debouncedQuery;
  const query = useGeocodeQuery(q ? { q, areaId } : null);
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
          onFocus={() => setMode('editing')}
          onChangeText={nextText => {
            setText(nextText);
            setMode('editing');
          }}
          onSubmitEditing={() => (text ? setMode('submitted') : close())}
        />
      </View>
      {mode === 'closed' ? (
        children
      ) : (
        <View
          testID="map-suggestions"
          pointerEvents="box-none"
          className="flex-1"
          style={{ marginBottom: bottomInset }}
        >
          <GeocodeSuggestions
            hint={typedQuery ? hint : EMPTY_FIELD_HINT}
            results={results}
            error={query.error}
            onRetry={query.refetch}
            onSelectResult={selectResult}
          />
        </View>
      )}
    </View>
  );
}
