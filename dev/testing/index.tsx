import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, renderHook } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppProviders } from '../../src/contexts/AppProviders';
import { AppNavigation } from '../../src/navigation/AppNavigation';
import { createQueryClient } from '../../src/services/api/queryClient';
import { createDeviceStore } from '../fakes/deviceStore';
import { createFakeServices } from '../fakes/fakeServices';
import { startFixtureServer } from '../fixture-server/server';

export { FIXTURE_AREAS } from '../fixture-server/areas';
export {
  createInspection,
  createPlace,
  FIXTURE_PLACES,
  getDateDaysAgo,
} from '../fixture-server/places';

/** Started for each test file that imports this module, and reset after each test. */
export const fixtureServer = {};

beforeAll(async () => {
  Object.assign(fixtureServer, await startFixtureServer());
});
afterEach(() => fixtureServer.reset());
afterAll(() => fixtureServer.close());

const Stack = createNativeStackNavigator();

/** `options.device` presets the fake device's state; `options.services` replaces individual services. */
function createTestEnvironment(options = {}) {
  const device = createDeviceStore(options.device);
  const services = { ...createFakeServices(device), ...options.services };
  const config = {
    apiBaseUrl: fixtureServer.baseUrl,
    linkBaseUrl: 'https://placard.example',
    version: '1.0.0',
  };
  const queryClient = createQueryClient();
  // A garbage collection timer would keep Jest running.
  queryClient.setQueryDefaults([], { gcTime: Infinity });

  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <AppProviders
          services={services}
          config={config}
          queryClient={queryClient}
        >
          {children}
        </AppProviders>
      </GestureHandlerRootView>
    );
  }

  function ScreenWrapper({ children }) {
    return (
      <Providers>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Providers>
    );
  }

  return {
    handles: { device, services, queryClient },
    Providers,
    ScreenWrapper,
  };
}

/** Renders the whole app at its initial route. */
export async function renderApp(options) {
  const { handles, Providers } = createTestEnvironment(options);
  return {
    ...(await render(<AppNavigation />, { wrapper: Providers })),
    ...handles,
  };
}

/** Renders `element` as the content of a focused screen. */
export async function renderWithProviders(element, options) {
  const { handles, ScreenWrapper } = createTestEnvironment(options);
  return { ...(await render(element, { wrapper: ScreenWrapper })), ...handles };
}

export async function renderHookWithProviders(useHook, options) {
  const { handles, ScreenWrapper } = createTestEnvironment(options);
  return {
    ...(await renderHook(useHook, { wrapper: ScreenWrapper })),
    ...handles,
  };
}
