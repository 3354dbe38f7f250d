import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Action } from '../components/ActionButton';
import type { RootStackParamList } from './types';

/** Returns the action that closes the screens above the tabs and focuses the search field. */
export function createSearchAction(
  navigation: Pick<NativeStackNavigationProp<RootStackParamList>, 'popTo'>,
): Action {
  return {
    label: 'Search for a place',
    onPress: () =>
      navigation.popTo('Tabs', {
        screen: 'Search',
        params: { shouldFocus: true },
      }),
  };
}
