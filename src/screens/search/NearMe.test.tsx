import { act, fireEvent, screen } from '@testing-library/react-native';

import { fixtureServer, renderApp } from '../../../dev/testing';
import { pressButton, typeQuery } from '../../../dev/testing/searchActions';

const GRANTED = { locationPermission: 'granted' };
const PARIS = { lat: 48.85, lng: 2.35 };

const getLocatedRequests = () =>
  fixtureServer.requests.filter(({ url }) => url.searchParams.has('lat'));
const getNearMePill = () => screen.getByRole('checkbox', { name: 'Near me' });

describe('the Near me list', () => {
  test('location is requested only after a tap', async () => {
    const { device } = await renderApp();
    await screen.findByText('See grades around you');
    expect(device.getState().outputs).toEqual([]);

    await pressButton('Use my location');
    expect(await screen.findByText('Juniper & Rye')).toBeOnTheScreen();
  });

  test('places are listed nearest first', async () => {
    await renderApp({ device: GRANTED });
    const rows = await screen.findAllByRole('button', { name: /\d ft$/ });
    expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual(
      [
        'Juniper & Rye',
        'Golden Heron Noodles',
        'Paper Moon Bakery',
        'Two Anchors Grill',
      ],
    );
  });

  test.each([
    ['approximate', 1],
    ['granted', 0],
  ])(
    'with location %s there are %i notices of rough distances',
    async (locationPermission, expectedCount) => {
      await renderApp({ device: { locationPermission } });
      await screen.findByText('Juniper & Rye');
      expect(screen.queryAllByText(/distances are rough/)).toHaveLength(
        expectedCount,
      );
    },
  );

  test('a denied permission offers the system settings', async () => {
    const { device } = await renderApp({
      device: { locationPermission: 'blocked' },
    });
    await pressButton('Open Settings');
    expect(device.getState().outputs).toMatchObject([{ type: 'settings' }]);
  });

  test('an offline retry without a position leaves no error behind', async () => {
    const { device } = await renderApp({ device: { isOnline: false } });
    await pressButton('Retry');
    await act(() => device.setState({ isOnline: true }));
    expect(await screen.findByText('See grades around you')).toBeOnTheScreen();
  });

  test('a missing position fix is explained until one arrives', async () => {
    const { device } = await renderApp({
      device: { ...GRANTED, hasPositionFix: false },
    });
    await screen.findByText("Can't find your location");
    await act(() => device.setState({ hasPositionFix: true }));
    expect(await screen.findByText('Juniper & Rye')).toBeOnTheScreen();
  });

  test('outside coverage, a listed area can be selected', async () => {
    await renderApp({ device: { ...GRANTED, ...PARIS } });
    await screen.findByText('No covered area nearby');
    await pressButton('West Midlands');
    expect(screen.getByLabelText('Area: West Midlands')).toBeOnTheScreen();
  });

  test('an empty part of a covered area is not called uncovered', async () => {
    await renderApp({ device: { ...GRANTED, lat: 40.9 } });
    expect(await screen.findByText('No places nearby')).toBeOnTheScreen();
  });
});

describe('the Near me pill', () => {
  test('without it, a search sends no location even after a move', async () => {
    const { device } = await renderApp({ device: GRANTED });
    await screen.findByText('Juniper & Rye');
    fixtureServer.reset();

    await typeQuery('olive');
    await act(() => device.setState({ lat: 40.74 }));
    await screen.findByText('Olive Tree Kitchen');
    expect(getLocatedRequests()).toEqual([]);
  });

  test('it requests the permission and searches by distance', async () => {
    await renderApp();
    await typeQuery('heron');
    await fireEvent.press(getNearMePill());
    await screen.findByRole('button', { name: /^Golden Heron.*210 ft$/ });
    expect(getLocatedRequests()[0].url.searchParams.get('q')).toBe('heron');
  });

  test('a refused permission leaves it off and the search working', async () => {
    await renderApp({ device: { locationPromptResult: 'blocked' } });
    await typeQuery('heron');
    await fireEvent.press(getNearMePill());
    await screen.findByText('Near me needs your location.');
    expect(getNearMePill()).not.toBeChecked();
    expect(await screen.findByText('Golden Heron Noodles')).toBeOnTheScreen();
  });

  test('an empty nearby result widens to all areas', async () => {
    await renderApp({ device: GRANTED });
    await screen.findByText('Juniper & Rye');
    await typeQuery('olive');
    await fireEvent.press(getNearMePill());
    await pressButton('Search all areas');
    expect(await screen.findByText('Olive Tree Kitchen')).toBeOnTheScreen();
  });
});
