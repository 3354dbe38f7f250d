import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppConfig, useDeviceServices } from '../contexts/ServicesContext';
import { useTrackEvent } from '../hooks/useTrackEvent';
import { getPersistentStore } from '../services/storage/persistentStore';
import { LAST_TAB_STORE } from '../services/storage/resumeState';
import {
  createInitialState,
  getLinkAction,
  parseLink,
  type LinkState,
} from './links';
import type { RootStackParamList } from './types';

/** Returns the state from the launch URL and the last tab, or null while they are read. With `isEnabled` false, it is the default tab. */
export function useInitialState(isEnabled: boolean): LinkState | null {
  const { links, storage } = useDeviceServices();
  const { linkBaseUrl } = useAppConfig();
  const trackEvent = useTrackEvent();
  const [initialState, setInitialState] = useState<LinkState | null>(null);

  useEffect(() => {
    async function loadInitialState(): Promise<LinkState> {
      if (!isEnabled) {
        return createInitialState(null, LAST_TAB_STORE.defaultValue);
      }
      const lastTabStore = getPersistentStore(storage, LAST_TAB_STORE);
      const [url] = await Promise.all([
        links.getInitialUrl().catch(() => null),
        lastTabStore.load(),
      ]);
      const linkState = url ? parseLink(url, linkBaseUrl) : null;
      if (linkState) {
        trackEvent('link_opened');
      }
      return createInitialState(linkState, lastTabStore.getSnapshot().value);
    }
    void loadInitialState().then(setInitialState);
  }, [isEnabled, links, storage, linkBaseUrl, trackEvent]);

  return initialState;
}

/** Opens the links that arrive while the app is running. A link received before `isReady` is opened afterwards. */
export function useIncomingLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { links } = useDeviceServices();
  const { linkBaseUrl } = useAppConfig();
  const trackEvent = useTrackEvent();
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useEffect(() => links.subscribe(setPendingUrl), [links]);

  useEffect(() => {
    if (!isReady || pendingUrl === null) {
      return;
    }
    setPendingUrl(null);
    const linkState = parseLink(pendingUrl, linkBaseUrl);
    const action = linkState && getLinkAction(linkState);
    if (action) {
      navigation.dispatch(action);
      trackEvent('link_opened');
    }
  }, [isReady, pendingUrl, linkBaseUrl, navigation, trackEvent]);
}
