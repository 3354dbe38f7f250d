import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeviceStore } from '../../../dev/fakes/deviceStore';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { FIXTURE_PLACES, fixtureServer, renderApp } from '../../../dev/testing';
import {
  createSavedFixture,
  seedSavedPlaces,
} from '../../../dev/testing/savedPlaces';
import { pressButton } from '../../../dev/testing/searchActions';

const { clean, mid } = FIXTURE_PLACES;
const MID_AS_GRADE_A = { ...clean, id: mid.id, name: mid.name };
const CHANGE_TEXT = /went from A to B since you saved it/;
const REMOVED_TEXT = /No longer in the source data/;

async function openSavedTab(savedPlaces, options) {
  await seedSavedPlaces(savedPlaces);
  const app = await renderApp(options);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Saved' }));
  return app;
}

const findRow = place =>
  screen.findByRole('button', { name: new RegExp(`^${place.name},`) });

async function deleteRow(place) {
  await fireEvent(await findRow(place), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

function getPlaceRequestPaths() {
  return fixtureServer.requests
    .map(({ url }) => url.pathname)
    .filter(path => path.startsWith('/places/'));
}

test('opening the tab refreshes only the snapshots over a day old', async () => {
  await openSavedTab([
    createSavedFixture(clean),
    createSavedFixture(MID_AS_GRADE_A, 2),
  ]);
  await screen.findByText(CHANGE_TEXT);
  expect(getPlaceRequestPaths()).toEqual([`/places/${mid.id}`]);
});

test('pulling down refreshes a recent snapshot', async () => {
  await openSavedTab([createSavedFixture(MID_AS_GRADE_A)]);
  const list = await screen.findByTestId('saved-list');
  await act(() => list.props.refreshControl.props.onRefresh());
  expect(screen.getByText(CHANGE_TEXT)).toBeOnTheScreen();
});

test('stale snapshots are refreshed when the connection returns', async () => {
  const { device } = await openSavedTab(
    [createSavedFixture(MID_AS_GRADE_A, 2)],
    { device: { isOnline: false } },
  );
  await screen.findByText(/You're offline/);
  await act(() => device.setState({ isOnline: true }));
  expect(await screen.findByText(CHANGE_TEXT)).toBeOnTheScreen();
});

test('a grade change is shown until it is acknowledged', async () => {
  await openSavedTab([createSavedFixture(MID_AS_GRADE_A, 2)]);
  await pressButton('OK');
  await waitFor(() => expect(screen.queryByText(CHANGE_TEXT)).toBeNull());
});

test('opening a place refreshes it, and shows its change once', async () => {
  await openSavedTab([createSavedFixture(MID_AS_GRADE_A)]);
  await fireEvent.press(await findRow(mid));
  await screen.findByText(CHANGE_TEXT);
  await pressButton('Back');
  expect(await findRow(mid)).toHaveAccessibleName(/grade B, Mid/);
  await waitFor(() => expect(screen.queryByText(CHANGE_TEXT)).toBeNull());
});

test("the API's 404 marks a place as removed and keeps it", async () => {
  fixtureServer.configure({ places: [] });
  await openSavedTab([createSavedFixture(clean, 2)]);
  await screen.findByRole('button', { name: REMOVED_TEXT });
  await fireEvent.press(await findRow(clean));
  await screen.findByRole('heading', { name: clean.name });
  expect(screen.getByText(/This is the grade as of/)).toHaveTextContent(
    REMOVED_TEXT,
  );
});

test.each(['unavailable', 'proxyNotFound', 'captivePortal'])(
  'the %s failure shows a toast and removes nothing',
  async failure => {
    fixtureServer.configure({ failure });
    await openSavedTab([createSavedFixture(clean, 2)]);
    await screen.findByText(/Showing saved grades/);
    expect(await findRow(clean)).not.toHaveAccessibleName(REMOVED_TEXT);
  },
);

test('Undo restores a deleted place with its saved date', async () => {
  const savedAt = '2026-06-02T12:00:00.000Z';
  await openSavedTab([{ ...createSavedFixture(clean), savedAt }]);
  await deleteRow(clean);
  await screen.findByText('Save places to see them here.');
  await pressButton('Undo');
  expect(await findRow(clean)).toHaveAccessibleName(/Saved Jun 2, 2026/);
});

test('a failed delete is reported and keeps the row', async () => {
  await openSavedTab([createSavedFixture(clean)], {
    device: { isStorageWritable: false },
  });
  await deleteRow(clean);
  await screen.findByText(/Couldn't save that change/);
  expect(await findRow(clean)).toBeOnTheScreen();
});

test('a failed save is reported and leaves the place unsaved', async () => {
  await renderApp({
    device: { isStorageWritable: false, incomingUrl: 'placard://p/nyc-1' },
  });
  await pressButton('Save');
  await screen.findByText(/Couldn't save that change/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a failed read shows an error with a retry, not the empty state', async () => {
  const storage = createFakeStorage(createDeviceStore());
  const getMany = jest
    .spyOn(storage, 'getMany')
    .mockRejectedValue(new Error('locked'));
  await openSavedTab([createSavedFixture(clean)], { services: { storage } });
  await screen.findByText("Your list didn't load");
  getMany.mockRestore();
  await pressButton('Retry');
  expect(await findRow(clean)).toBeOnTheScreen();
});

test('the Undo toast shortens a long name', async () => {
  const place = { ...clean, name: 'The Original Wood-Fired Kitchen and Bar' };
  await openSavedTab([createSavedFixture(place)]);
  await deleteRow(place);
  expect(
    await screen.findByText('Removed The Original Wood-Fired Kitc…'),
  ).toBeOnTheScreen();
});
