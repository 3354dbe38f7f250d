import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { ScreenTitle } from '../../components/ScreenTitle';
import { PlaceRowSkeletons } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { TabScreenProps } from '../../navigation/types';
import { SavedList } from './SavedList';
import { SORT_ORDER_STORE } from './sortOrder';

export function SavedScreen({ navigation }: TabScreenProps<'Saved'>) {
  const { savedPlaces, status, reload } = useSavedPlaces();
  const sortOrder = useStoredValue(SORT_ORDER_STORE);
  const paddingBottom = useTabBarInset();
  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('PlaceDetail', { placeId }),
    [navigation],
  );

  function renderContent(): ReactElement {
    if (status === 'loading' || sortOrder.status === 'loading') {
      return <PlaceRowSkeletons />;
    }
    if (savedPlaces.size > 0) {
      return (
        <SavedList initialSortOrder={sortOrder.value} onOpenPlace={openPlace} />
      );
    }
    return (
      <ScrollView contentContainerClassName="grow">
        <View className="grow" style={{ paddingBottom }}>
          {status === 'error' ? (
            <StateView
              icon={BookmarkX}
              title="Your list didn't load"
              message="Placard couldn't read this phone's storage, and has changed nothing in it."
              action={{ label: 'Retry', onPress: reload }}
            />
          ) : (
            <StateView
              icon={Bookmark}
              title="Save places to see them here."
              message="Your list stays on this phone and works offline."
              action={{
                label: 'Find a place',
                onPress: () =>
                  navigation.navigate('Search', { shouldFocus: true }),
              }}
            />
          )}
        </View>
      </ScrollView>
    );
  }

  return (
    <ScreenContainer>
      <View className="px-5 pb-2.5 pt-1">
        <ScreenTitle
          title="Saved"
          accessory={
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      </View>
      {renderContent()}
    </ScreenContainer>
  );
}
