import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import type { RootStackParamList, TabParamList } from './types';

export type LinkState = PartialState<NavigationState>;

const APP_SCHEME_PREFIX = 'placard://';
const UNKNOWN_LINK_STATE: LinkState = { routes: [{ name: 'UnknownLink' }] };

const LINKING_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  screens: {
    Tabs: {
      screens: {
        Scan: 'scan',
        Search: { path: 'search', parse: { shouldFocus: Boolean } },
      },
    },
    // A place ID is `<source>-<key>`. Other segments, such as `nearby` or `..`, would address other endpoints.
    PlaceDetail: 'p/:placeId([^/]+-[^/]+)',
  },
};

/** Returns the path of `url`, or null if it is not one of the app's URLs. React Native's URL class cannot parse these. */
function extractPath(url: string, linkBaseUrl: string): string | null {
  const prefix = [APP_SCHEME_PREFIX, `${linkBaseUrl}/`].find(candidate =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (prefix === undefined) {
    return null;
  }
  // Messengers append tracking parameters, and may include the sentence's punctuation in a link.
  return url
    .slice(prefix.length)
    .replace(/[?#].*/, '')
    .replace(/^\/+|[\s/.,;:!)]+$/g, '');
}

/** Returns the state that `url` opens, or null for a URL without a path, which only launches the app. */
export function parseLink(url: string, linkBaseUrl: string): LinkState | null {
  const path = extractPath(url, linkBaseUrl);
  if (path === null) {
    return UNKNOWN_LINK_STATE;
  }
  if (path === '') {
    return null;
  }
  try {
    const query = path === 'search' ? '?shouldFocus=true' : '';
    return getStateFromPath(path + query, LINKING_CONFIG) ?? UNKNOWN_LINK_STATE;
  } catch {
    // Malformed percent-encoding raises URIError.
    return UNKNOWN_LINK_STATE;
  }
}

/** Returns the action that shows `linkState` in a running app. */
export function getLinkAction(
  linkState: LinkState,
): NavigationAction | undefined {
  return getActionFromState(linkState);
}

/** Returns the state at launch: the linked tab, or `lastTab` under any other linked screen. */
export function createInitialState(
  linkState: LinkState | null,
  lastTab: keyof TabParamList,
): LinkState {
  const linkedRoutes = linkState?.routes ?? [];
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: lastTab }] } };
  return {
    routes:
      linkedRoutes[0]?.name === 'Tabs'
        ? linkedRoutes
        : [tabsRoute, ...linkedRoutes],
  };
}
