import { version } from '../package.json';

export interface AppConfig {
  /** Base URL of the Placard API, without a trailing slash. */
  apiBaseUrl: string;
  /** Base URL of shared place links, without a trailing slash. */
  linkBaseUrl: string;
  version: string;
}

export function getAppConfig(): AppConfig {
  const apiBaseUrl = 'http://localhost:8000';
  return { apiBaseUrl, linkBaseUrl: apiBaseUrl, version };
}
