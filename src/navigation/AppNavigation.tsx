import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useDeviceServices } from '../contexts/ServicesContext';
import { useTrackEvent } from '../hooks/useTrackEvent';
import { useIsDarkTheme, useThemeColors } from '../theme/colors';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './types';
import { useIncomingLinks, useInitialState } from './useLinkHandling';
import { useRouteRecorder } from './useRouteRecorder';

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

interface AppNavigationProps {
  /** False ignores the launch URL and the last tab, either of which may lead to a screen that has just crashed. */
  shouldResume?: boolean;
}

export function AppNavigation({ shouldResume = true }: AppNavigationProps) {
  const { hideSplash } = useDeviceServices();
  const theme = useNavigationTheme();
  const trackEvent = useTrackEvent();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const initialState = useInitialState(shouldResume);
  const recordRoute = useRouteRecorder(navigationRef);
  useIncomingLinks(navigationRef, isReady);

  function handleReady(): void {
    void hideSplash();
    setIsReady(true);
    trackEvent('app_opened');
    recordRoute();
  }

  return (
    initialState && (
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={initialState}
        onReady={handleReady}
        onStateChange={recordRoute}
      >
        <RootStack />
      </NavigationContainer>
    )
  );
}
