import { act, screen, waitFor } from '@testing-library/react-native';

import { CHICAGO, LONDON } from '../../../dev/fixture-server/areas';
import { FIXTURE_PLACES, fixtureServer, renderApp } from '../../../dev/testing';
import {
  getPinLabels,
  getRequestQueries,
  panMapTo,
  pressControl,
  renderMapTab,
  renderNewYorkMap,
} from '../../../dev/testing/map';
import { openPlace } from '../../../dev/testing/searchActions';

const findPin = name => screen.findByRole('button', { name });
const getPromptCount = device =>
  device.getState().outputs.filter(({ type }) => type === 'prompt').length;

describe('the first view', () => {
  test('is a choice of area, without a location prompt', async () => {
    const { device } = await renderMapTab();
    await pressControl('Chicago');
    expect(await findPin('The Olive Tree, Mid')).toBeOnTheScreen();
    expect(getPromptCount(device)).toBe(0);
  });

  test('is the position when location is already granted', async () => {
    await renderMapTab({
      device: { locationPermission: 'granted', ...LONDON.center },
    });
    expect(await findPin('Olive Tree Kitchen, Clean')).toBeOnTheScreen();
  });

  test('is the last view after a restart', async () => {
    await renderNewYorkMap();
    await panMapTo(CHICAGO.center);
    await findPin('The Olive Tree, Mid');
    await screen.unmount();

    await renderMapTab({ device: { locationPermission: 'granted' } });
    expect(await findPin('The Olive Tree, Mid')).toBeOnTheScreen();
  });

  test('offers a retry while offline', async () => {
    await renderMapTab({ device: { isOnline: false } });
    expect(
      await screen.findByRole('heading', { name: "You're offline" }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('the locate button', () => {
  test('prompts, then moves to the position', async () => {
    const { device } = await renderNewYorkMap({ device: LONDON.center });
    await pressControl('Go to my location');
    expect(await findPin('Olive Tree Kitchen, Clean')).toBeOnTheScreen();
    expect(getPromptCount(device)).toBe(1);
  });

  test('is available again after the first view used the position', async () => {
    await renderMapTab();
    await pressControl('Use my location');
    expect(
      await screen.findByRole('button', { name: 'Go to my location' }),
    ).toBeOnTheScreen();
  });

  test('offers Settings after a refusal', async () => {
    const { device } = await renderNewYorkMap({
      device: { locationPromptResult: 'blocked' },
    });
    await pressControl('Go to my location');
    await pressControl('Open Settings');
    expect(device.getState().outputs.at(-1).type).toBe('settings');
  });

  test('reports a missing position', async () => {
    await renderNewYorkMap({ device: { hasPositionFix: false } });
    await pressControl('Go to my location');
    expect(
      await screen.findByText(/Couldn't find your location/),
    ).toBeOnTheScreen();
  });

  test('does not follow later movement', async () => {
    const { device } = await renderNewYorkMap({ device: LONDON.center });
    await pressControl('Go to my location');
    await findPin('Olive Tree Kitchen, Clean');
    const requestCount = getRequestQueries('/places').length;

    await act(() => device.setState(CHICAGO.center));
    await pressControl('List the places in view');
    expect(await screen.findByText('Olive Tree Kitchen')).toBeOnTheScreen();
    expect(getRequestQueries('/places')).toHaveLength(requestCount);
  });
});

describe('Open in Map', () => {
  const findSelectedPin = name =>
    screen.findByRole('button', { name, selected: true });

  async function openFromSearch(place) {
    await pressControl('Search', 'tab');
    await openPlace(place);
    await pressControl('Open in Map');
  }

  test('centers and selects the place on the first visit', async () => {
    await renderApp();
    await openFromSearch(FIXTURE_PLACES.british);
    expect(
      await findSelectedPin('Olive Tree Kitchen, Clean'),
    ).toBeOnTheScreen();
    expect(await findPin('Olive Tree Express, Unrated')).toBeOnTheScreen();
  });

  test('shows a place that the filter hides', async () => {
    await renderNewYorkMap();
    await pressControl('Cooked', 'checkbox');
    await openFromSearch(FIXTURE_PLACES.mid);
    await findSelectedPin('Golden Heron Noodles, Mid');
    await waitFor(() =>
      expect(getPinLabels()).toEqual([
        'Golden Heron Noodles, Mid',
        'Two Anchors Grill, Cooked',
      ]),
    );
  });

  test('shows a place that bounds results omit', async () => {
    await renderApp();
    await openPlace(FIXTURE_PLACES.mid);
    await screen.findByRole('button', { name: 'Open in Map' });
    fixtureServer.configure({ places: [FIXTURE_PLACES.clean] });

    await pressControl('Open in Map');
    await waitFor(() =>
      expect(getPinLabels()).toEqual([
        'Golden Heron Noodles, Mid',
        'Juniper & Rye, Clean',
      ]),
    );
  });

  test('centers again on the same place', async () => {
    await renderApp();
    await openFromSearch(FIXTURE_PLACES.mid);
    await panMapTo(CHICAGO.center);
    await pressControl('The Olive Tree, Mid');

    await openFromSearch(FIXTURE_PLACES.mid);
    expect(
      await findSelectedPin('Golden Heron Noodles, Mid'),
    ).toBeOnTheScreen();
    expect(await findPin('Juniper & Rye, Clean')).toBeOnTheScreen();
  });
});
