import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { CHICAGO, NEW_YORK } from '../../../dev/fixture-server/areas';
import {
  createPlace,
  FIXTURE_AREAS,
  FIXTURE_PLACES,
  fixtureServer,
} from '../../../dev/testing';
import {
  getPinLabels,
  getRequestQueries,
  panMapTo,
  pressControl,
  renderNewYorkMap,
} from '../../../dev/testing/map';

const NEW_YORK_PIN_LABELS = [
  'Golden Heron Noodles, Mid',
  'Juniper & Rye, Clean',
  'Paper Moon Bakery, Unrated',
  'Two Anchors Grill, Cooked',
];
const expectPins = labels =>
  waitFor(() => expect(getPinLabels()).toEqual(labels));
const findDetailHeading = name => screen.findByRole('heading', { name });
const pressBackground = point =>
  fireEvent(screen.getByTestId('map'), 'backgroundPress', point);
const createCleanPlaces = count =>
  Array.from({ length: count }, (_, index) =>
    createPlace({
      id: `p${index}`,
      name: `Stall ${index}`,
      lat: 40.733 + index / 1e6,
    }),
  );

describe('the verdict filter', () => {
  test('is applied by the server, before the cap', async () => {
    fixtureServer.configure({
      places: [...createCleanPlaces(300), FIXTURE_PLACES.cooked],
    });
    await renderNewYorkMap();
    expect(screen.getByText('Zoom in to see all places.')).toBeOnTheScreen();

    // A query by role takes seconds with 300 pins.
    await fireEvent.press(screen.getByLabelText('Cooked'));
    await expectPins(['Two Anchors Grill, Cooked']);
    expect(screen.queryByText('Zoom in to see all places.')).toBeNull();
  });

  test('allows several verdicts', async () => {
    await renderNewYorkMap();
    await pressControl('Cooked', 'checkbox');
    await pressControl('Mid', 'checkbox');
    await expectPins([
      'Golden Heron Noodles, Mid',
      'Two Anchors Grill, Cooked',
    ]);
    expect(screen.getByRole('checkbox', { name: 'Clean' })).not.toBeChecked();
  });

  test('can be cleared when nothing matches', async () => {
    fixtureServer.configure({ places: [FIXTURE_PLACES.clean] });
    await renderNewYorkMap();
    await pressControl('Cooked', 'checkbox');
    await pressControl('Show all');
    await expectPins(['Juniper & Rye, Clean']);
  });
});

describe('selection', () => {
  test('the card opens Place Detail', async () => {
    await renderNewYorkMap();
    await pressControl('Golden Heron Noodles, Mid');
    await pressControl(/^Golden Heron Noodles, grade B, Mid/);
    expect(await findDetailHeading('Golden Heron Noodles')).toBeOnTheScreen();
  });

  test('a tap next to a pin selects it', async () => {
    await renderNewYorkMap();
    const { lat, lng } = FIXTURE_PLACES.cooked;
    await pressBackground({ lat, lng: lng + 0.0001 });
    expect(
      within(screen.getByTestId('map-card')).getByText('Two Anchors Grill'),
    ).toBeOnTheScreen();
  });

  test('a tap away from every pin closes the card', async () => {
    await renderNewYorkMap();
    await pressControl('Golden Heron Noodles, Mid');
    await pressBackground({ lat: 40.736, lng: -74.007 });
    expect(screen.queryByTestId('map-card')).toBeNull();
  });

  test('a stack shows its worst place and reaches the others', async () => {
    const { clean, cooked } = FIXTURE_PLACES;
    fixtureServer.configure({
      places: [clean, { ...cooked, lat: clean.lat, lng: clean.lng }],
    });
    await renderNewYorkMap();
    await pressControl('2 places: 1 clean, 1 cooked');
    expect(
      within(screen.getByTestId('map-card')).getByText('Two Anchors Grill'),
    ).toBeOnTheScreen();

    await pressControl(/^See both places here/);
    await pressControl(/^Juniper & Rye, grade A/);
    expect(await findDetailHeading('Juniper & Rye')).toBeOnTheScreen();
  });

  test('the list of places in view opens Place Detail', async () => {
    await renderNewYorkMap();
    await pressControl('List the places in view');
    expect(screen.getByText('4 places')).toBeOnTheScreen();
    await pressControl(/^Two Anchors Grill, grade C/);
    expect(await findDetailHeading('Two Anchors Grill')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test('pins stay while the next view loads, and a stale request is cancelled', async () => {
    const { queryClient } = await renderNewYorkMap();
    fixtureServer.configure({ delayMs: 60_000 });
    await panMapTo(NEW_YORK.center, 3000);
    await waitFor(() => expect(getRequestQueries('/places')).toHaveLength(2));
    expect(getPinLabels()).toEqual(NEW_YORK_PIN_LABELS);

    fixtureServer.configure({ delayMs: 0 });
    await panMapTo(CHICAGO.center);
    await expectPins(['Olive Tree Market, Cooked', 'The Olive Tree, Mid']);
    expect(queryClient.isFetching()).toBe(0);
  });

  test('a failure shows a toast and keeps the pins', async () => {
    await renderNewYorkMap();
    fixtureServer.configure({ failure: 'unavailable' });
    await panMapTo(NEW_YORK.center, 3000);
    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(getPinLabels()).toEqual(NEW_YORK_PIN_LABELS);
  });

  test('Retry loads the view after a failure', async () => {
    await renderNewYorkMap();
    fixtureServer.configure({ failure: 'unavailable' });
    await panMapTo(CHICAGO.center);
    await screen.findByText("Places didn't load");

    fixtureServer.configure({ failure: null });
    await pressControl('Retry');
    await expectPins(['Olive Tree Market, Cooked', 'The Olive Tree, Mid']);
  });

  test('an offline view offers a retry and loads on reconnect', async () => {
    const { device } = await renderNewYorkMap();
    await act(() => device.setState({ isOnline: false }));
    await panMapTo(CHICAGO.center);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

    await act(() => device.setState({ isOnline: true }));
    await expectPins(['Olive Tree Market, Cooked', 'The Olive Tree, Mid']);
  });

  test('a covered view without places says so', async () => {
    await renderNewYorkMap();
    await panMapTo({ lat: 40.8, lng: -74 });
    expect(await screen.findByText('No places here')).toBeOnTheScreen();
  });

  test('a view outside coverage sends no bbox and offers every area', async () => {
    await renderNewYorkMap();
    await panMapTo({ lat: 48.85, lng: 2.35 });
    await pressControl('Choose an area');
    for (const { name } of FIXTURE_AREAS) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
    expect(getRequestQueries('/places')).toHaveLength(1);
  });

  test('a full device still pans without a toast', async () => {
    await renderNewYorkMap({ device: { isStorageWritable: false } });
    await panMapTo(CHICAGO.center);
    await expectPins(['Olive Tree Market, Cooked', 'The Olive Tree, Mid']);
    expect(screen.queryByText(/Couldn't save/)).toBeNull();
  });
});
