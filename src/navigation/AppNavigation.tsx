import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { useDeviceServices } from '../contexts/ServicesContext';
import { useIsDarkTheme, useThemeColors } from '../theme/colors';
import { RootStack } from './RootStack';

function useNavigationTheme(): Theme {
  const dark = useIsDarkTheme();
  const colors = useThemeColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [dark, colors],
  );
}

export function AppNavigation() {
  const { hideSplash } = useDeviceServices();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} onReady={hideSplash}>
      <RootStack />
    </NavigationContainer>
  );
}
