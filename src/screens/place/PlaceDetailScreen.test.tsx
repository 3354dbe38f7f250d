import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  createInspection,
  FIXTURE_PLACES,
  fixtureServer,
  getDateDaysAgo,
  renderApp,
} from '../../../dev/testing';
import {
  openPlace,
  pressButton,
  typeQuery,
} from '../../../dev/testing/searchActions';

const { mid, british } = FIXTURE_PLACES;

async function renderPlace(place, options) {
  fixtureServer.configure({
    places: Object.values(FIXTURE_PLACES).map(other =>
      other.id === place.id ? place : other,
    ),
  });
  const app = await renderApp(options);
  await openPlace(place);
  await screen.findByRole('link', { name: /official record/i });
  await screen.findByText(/Last refreshed/);
  return app;
}

/** Opens a place from a loaded list after applying `settings` to the server. */
async function renderPlaceWithServerSettings(settings) {
  await renderApp();
  await typeQuery('heron');
  const row = await screen.findByRole('button', { name: /^Golden Heron/ });
  fixtureServer.configure(settings);
  await fireEvent.press(row);
}

const getGradeCard = () => within(screen.getByTestId('grade-card'));

test('the header names the category of a pub, hotel or shop', async () => {
  await renderPlace({ ...mid, category: 'other' });
  expect(screen.getByText(/^Food business · /)).toBeOnTheScreen();
});

describe('the grade', () => {
  test('it is marked on the scale of its area', async () => {
    await renderPlace(mid);
    expect(screen.getByLabelText(/14–27 \(this place\)/)).toBeOnTheScreen();
  });

  test('a shortened grade is also shown as published', async () => {
    await renderPlace(FIXTURE_PLACES.conditionalPass);
    expect(getGradeCard().getByText(/Pass w\/ Conditions/)).toBeOnTheScreen();
  });

  test('a special status is explained', async () => {
    await renderPlace(FIXTURE_PLACES.gradePending);
    expect(screen.getByText('The grade is not final yet.')).toBeOnTheScreen();
  });

  test('an old inspection has its date, age and a tag', async () => {
    await renderPlace(FIXTURE_PLACES.oldInspection);
    const card = getGradeCard();
    expect(card.getByText(/^Jun 9, 2023 · \d+ years ago$/)).toBeOnTheScreen();
    expect(card.getByText('Old inspection')).toBeOnTheScreen();
  });

  test('a missing date is stated', async () => {
    await renderPlace({ ...british, inspectionDate: null });
    expect(screen.getByText('No inspection date published')).toBeOnTheScreen();
  });

  test("the guide says that the verdict is Placard's", async () => {
    await renderPlace(mid);
    await pressButton('How grades work here');
    expect(await screen.findByText(/not the authority's/)).toBeOnTheScreen();
    expect(screen.getByText(/grades its kitchens/)).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('the chart has a text alternative', async () => {
    await renderPlace(mid);
    expect(
      screen.getByLabelText(/^Chart.*grade A, 10 violation points.*grade B/),
    ).toBeOnTheScreen();
  });

  test('violations collapse and expand', async () => {
    await renderPlace(mid);
    await pressButton(/2 violations$/);
    expect(screen.queryByText(/Cold food/)).toBeNull();
    await pressButton(/2 violations$/);
    expect(screen.getByText(/Cold food/)).toBeOnTheScreen();
  });

  test('a long history is collapsed', async () => {
    const inspections = Array.from({ length: 40 }, (_, index) =>
      createInspection(mid, { date: getDateDaysAgo(30 * index) }),
    );
    await renderPlace({ ...mid, inspections });
    expect(screen.getAllByTestId('inspection')).toHaveLength(4);
    await pressButton('Show all 40 inspections');
    expect(screen.getAllByTestId('inspection')).toHaveLength(40);
  });

  test('a UK place has component scores instead', async () => {
    await renderPlace(british);
    expect(
      screen.getByLabelText('Structure: Generally satisfactory, 10 points'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Inspection history')).toBeNull();
  });
});

describe('onward links', () => {
  test('a mid place leads to a clean one nearby', async () => {
    await renderPlace(mid);
    await pressButton(/^Juniper & Rye/);
    expect(
      await screen.findByRole('heading', { name: 'Juniper & Rye' }),
    ).toBeOnTheScreen();
  });

  test('a clean place lists no alternatives', async () => {
    await renderPlace(FIXTURE_PLACES.clean);
    expect(screen.queryByText('Clean places nearby')).toBeNull();
  });

  test('a place without coordinates has no Open in Map', async () => {
    await renderPlace(FIXTURE_PLACES.withoutCoordinates);
    expect(screen.queryByText('Open in Map')).toBeNull();
  });

  test('the official record opens outside the app', async () => {
    const { device } = await renderPlace(british);
    await fireEvent.press(screen.getByText('Official record'));
    expect(device.getState().outputs).toEqual([
      { type: 'url', value: british.officialUrl },
    ]);
  });

  test('a link that no app opens shows a toast', async () => {
    const openUrl = () => Promise.reject(new Error('No handler'));
    await renderPlace(british, { services: { openUrl } });
    await fireEvent.press(screen.getByText('Directions'));
    expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
  });
});

describe('loading and failures', () => {
  test('a listed place shows its grade before the response', async () => {
    await renderPlaceWithServerSettings({ delayMs: 60_000 });
    expect(getGradeCard().getByText('Mid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading details')).toBeOnTheScreen();
  });

  test('a server failure can be retried', async () => {
    await renderPlaceWithServerSettings({ failure: 'unavailable' });
    await screen.findByText("This place didn't load");
    fixtureServer.configure({ failure: null });
    await pressButton('Retry');
    expect(await screen.findByText('Inspection history')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the details and says so', async () => {
    const { queryClient } = await renderPlace(british);
    fixtureServer.configure({ failure: 'unavailable' });
    await act(() => queryClient.refetchQueries({ queryKey: ['place'] }));
    expect(await screen.findByText(/were loaded earlier/)).toBeOnTheScreen();
    expect(screen.getByText('What was checked')).toBeOnTheScreen();
  });

  test('an unknown ID leads back to an empty search', async () => {
    await renderPlaceWithServerSettings({ failure: 'placeNotFound' });
    await pressButton('Search for a place');
    expect(await screen.findByText('See grades around you')).toBeOnTheScreen();
  });
});
