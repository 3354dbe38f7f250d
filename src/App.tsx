import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import type { AppConfig } from './config';
import { AppProviders } from './contexts/AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import { createQueryClient } from './services/api/queryClient';
import type { DeviceServices } from './services/device/types';
import { useIsDarkTheme } from './theme/colors';

interface AppProps {
  services: DeviceServices;
  config: AppConfig;
}

/** The entry point must provide safe-area insets above this component. */
export function App({ services, config }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [hasCrashed, setHasCrashed] = useState(false);
  const isDarkTheme = useIsDarkTheme();

  function handleRenderError(): void {
    // A cached response may have caused the error, and the splash screen would cover the message.
    queryClient.clear();
    void services.hideSplash();
    setHasCrashed(true);
  }

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onError={handleRenderError}>
        <AppProviders
          services={services}
          config={config}
          queryClient={queryClient}
        >
          <AppNavigation shouldResume={!hasCrashed} />
        </AppProviders>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
