import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

<<<<<<< Updated upstream
import { ScanScreen } from '../screens/scan/ScanScreen';
=======
import { MapScreen } from '../screens/map/MapScreen';
>>>>>>> Stashed changes
import { SearchScreen } from '../screens/search/SearchScreen';
import { PillTabBar } from './PillTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <PillTabBar {...props} />;

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Search" component={SearchScreen} />
<<<<<<< Updated upstream
      <Tab.Screen name="Scan" component={ScanScreen} />
=======
      <Tab.Screen name="Map" component={MapScreen} />
>>>>>>> Stashed changes
    </Tab.Navigator>
  );
}
