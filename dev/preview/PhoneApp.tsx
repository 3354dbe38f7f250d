import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { version } from '../../package.json';
import { App } from '../../src/App';
import type { AppConfig } from '../../src/config';
import { createFakeServices } from '../fakes/fakeServices';
import { PreviewMapView } from './map/PreviewMapView';
import { getPreviewDevice } from './previewDevice';

const SAFE_AREA_INSETS = { top: 52, right: 0, bottom: 34, left: 0 };

const device = getPreviewDevice();
const services = { ...createFakeServices(device), MapView: PreviewMapView };
window.placardStorage = services.storage;
const config: AppConfig = {
  // Vite proxies /api to PLACARD_API_URL.
  apiBaseUrl: '/api',
  linkBaseUrl: import.meta.env.PLACARD_API_URL,
  version,
};

export function PhoneApp() {
  const { width, height } = useWindowDimensions();
  useEffect(
    () =>
      device.watch(['textScale'], ({ textScale }) => {
        document.documentElement.style.fontSize = `${textScale * 100}%`;
      }),
    [],
  );
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <App services={services} config={config} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
