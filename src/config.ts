import { NativeModules } from 'react-native';

import { version } from '../package.json';

// Babel replaces both variables with their build-time values (see babel.config.js).
declare const process: {
  env: { PLACARD_API_URL?: string; PLACARD_LINK_URL?: string };
};

const DEVELOPMENT_API_PORT = 8000;

export interface AppConfig {
  /** Base URL of the Placard API, without a trailing slash. */
  apiBaseUrl: string;
  /** Base URL of shared place links, without a trailing slash. */
  linkBaseUrl: string;
  version: string;
}

/**
 * Returns the API URL on the host that served the bundle: localhost on a simulator,
 * 10.0.2.2 on an emulator, and the computer's LAN address on a phone.
 */
function getDevelopmentApiUrl(): string {
  const scriptUrl: string | null =
    NativeModules.SourceCode.getConstants().scriptURL;
  // React Native's URL class does not parse a bracketed IPv6 host.
  const metroHost = scriptUrl?.match(/^https?:\/\/(\[.+?\]|[^:/]+)/)?.[1];
  return `http://${metroHost ?? 'localhost'}:${DEVELOPMENT_API_PORT}`;
}

function removeTrailingSlash(url: string): string {
  return url.replace(/\/+$/, '');
}

export function getAppConfig(): AppConfig {
  // Metro refuses to build a release bundle without PLACARD_API_URL (see metro.config.js).
  const apiUrl = process.env.PLACARD_API_URL || getDevelopmentApiUrl();
  const linkUrl = process.env.PLACARD_LINK_URL || apiUrl;
  return {
    apiBaseUrl: removeTrailingSlash(apiUrl),
    linkBaseUrl: removeTrailingSlash(linkUrl),
    version,
  };
}
