import { fireEvent, screen } from '@testing-library/react-native';

import { createBoundsAround } from '../../src/utils/bounds';
import { fixtureServer, renderApp } from '.';
import { pressControl } from './searchActions';

export { pressControl };

export async function renderMapTab(options) {
  const handles = await renderApp(options);
  await pressControl('Map', 'tab');
  return handles;
}

/** Opens the Map over the New York fixture places, and waits for their pins. */
export async function renderNewYorkMap(options) {
  const handles = await renderMapTab(options);
  await pressControl('New York City');
  await screen.findAllByTestId('map-pin');
  return handles;
}

export function panMapTo(center, spanMeters = 1000) {
  return fireEvent(
    screen.getByTestId('map'),
    'boundsChange',
    createBoundsAround(center, spanMeters),
  );
}

export function getPinLabels() {
  return screen
    .queryAllByTestId('map-pin')
    .map(pin => pin.props.accessibilityLabel)
    .sort();
}

/** Returns the query of each request for `pathname`, oldest first. */
export function getRequestQueries(pathname) {
  return fixtureServer.requests
    .filter(({ url }) => url.pathname === pathname)
    .map(({ url }) => url.searchParams);
}
