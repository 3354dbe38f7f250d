import './global.css';

import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { getAppConfig } from './src/config';
import { createNativeServices } from './src/services/device/nativeServices';

const services = createNativeServices();
const config = getAppConfig();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} config={config} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
