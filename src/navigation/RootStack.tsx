import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { UnknownLinkScreen } from '../screens/link/UnknownLinkScreen';
import { PlaceDetailScreen } from '../screens/place/PlaceDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="UnknownLink" component={UnknownLinkScreen} />
    </Stack.Navigator>
  );
}
