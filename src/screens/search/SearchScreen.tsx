import { useFocusEffect } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  useCallback,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  View,
  type TextInput,
} from 'react-native';

import { Notice } from '../../components/Notice';
import { ScreenContainer } from '../../components/ScreenContainer';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePermission } from '../../hooks/usePermission';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import type { TabScreenProps } from '../../navigation/types';
import type { Area } from '../../services/api/types';
import {
  getQueryHint,
  normalizeQuery,
  QUERY_DEBOUNCE_MS,
} from '../../utils/queryText';
import { AreaPicker } from './AreaPicker';
import { NearMeList } from './NearMeList';
import { NearMePill } from './NearMePill';
import { RecentSearchPills } from './RecentSearchPills';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  const [area, setArea] = useState<Area | null>(null);
  const [isNearMeSelected, setIsNearMeSelected] = useState(false);
  const hasLocation = usePermission('location').status === 'granted';
  const { addRecentSearch } = useRecentSearches();

  const typedQuery = normalizeQuery(text);
  const hint = getQueryHint(typedQuery);
  const query = useDebouncedValue(hint ? null : typedQuery, QUERY_DEBOUNCE_MS);
  const isSearching = typedQuery !== '';
  const isNearMe = isNearMeSelected && hasLocation;

  const clearText = useCallback(() => setText(''), []);
  useAndroidBack(isSearching, clearText);

  // The field remounts with `autoFocus`, which waits for the window. `focus()` fails while the screen is still detached.
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const shouldFocus = route.params?.shouldFocus;
  useFocusEffect(
    useCallback(() => {
      if (shouldFocus) {
        clearText();
        setFocusRequestCount(count => count + 1);
        navigation.setParams({ shouldFocus: undefined });
      }
    }, [shouldFocus, clearText, navigation]),
  );

  const openPlace = useCallback(
    (placeId: string) => {
      Keyboard.dismiss();
      if (query !== null) {
        void addRecentSearch(query);
      }
      navigation.navigate('PlaceDetail', { placeId });
    },
    [query, addRecentSearch, navigation],
  );

  function selectArea(nextArea: Area | null): void {
    setArea(nextArea);
    setIsNearMeSelected(false);
  }

  function renderContent(): ReactElement {
    if (!isSearching) {
      return (
        <NearMeList
          header={<RecentSearchPills onSelectQuery={setText} />}
          onOpenPlace={openPlace}
          onSelectArea={nextArea => {
            selectArea(nextArea);
            inputRef.current?.focus();
          }}
        />
      );
    }
    if (hint) {
      return <Notice className="mx-5 mt-2">{hint}</Notice>;
    }
    return (
      <SearchResults
        query={query}
        area={area}
        isNearMe={isNearMe}
        onOpenPlace={openPlace}
        onSearchAllAreas={() => selectArea(null)}
        onClearQuery={clearText}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <ScreenContainer>
        <View className="gap-2 px-5">
          {!isSearching && (
            <ScreenTitle
              title="Placard"
              subtitle="Know the kitchen before you order."
              accessory={
                <AreaPicker
                  area={area}
                  onSelectArea={selectArea}
                  isSelected={area !== null}
                  icon={MapPin}
                />
              }
            />
          )}
          <View className={isSearching ? 'pt-1' : 'pb-2 pt-0.5'}>
            <SearchField
              key={focusRequestCount}
              ref={inputRef}
              autoFocus={focusRequestCount > 0}
              label="Restaurant, cafe or takeaway"
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => !hint && addRecentSearch(typedQuery)}
            />
          </View>
          {isSearching && (
            <View className="flex-row flex-wrap gap-x-2 pb-0.5">
              <AreaPicker
                area={area}
                onSelectArea={selectArea}
                isSelected={!isNearMe}
              />
              <NearMePill
                isSelected={isNearMe}
                onChange={setIsNearMeSelected}
              />
            </View>
          )}
        </View>
        {renderContent()}
      </ScreenContainer>
    </KeyboardAvoidingView>
  );
}
