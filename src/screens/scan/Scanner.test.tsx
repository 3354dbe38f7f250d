import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler, useEffect } from 'react';
import { StatusBar } from 'react-native';

import { NEW_YORK } from '../../../dev/fixture-server/areas';
import {
  createPlaceAt,
  offsetPoint,
} from '../../../dev/fixture-server/scanPlaces';
import { fixtureServer, renderWithProviders } from '../../../dev/testing';
import {
  changeDevice,
  getLabelNames,
  GRANTED_PERMISSIONS,
  layOutScanScreen,
} from '../../../dev/testing/scan';
import { Scanner } from './Scanner';

const NORTH_DINER = createPlaceAt('North Diner', 0, 60);
const EAST_CAFE = createPlaceAt('East Cafe', 90, 40);

async function renderScanner(places, services = {}) {
  fixtureServer.configure({ places });
  const onOpenPlace = jest.fn();
  const onRender = jest.fn();
  const { device } = await renderWithProviders(
    <Profiler id="scanner" onRender={onRender}>
      <Scanner hasCamera onOpenPlace={onOpenPlace} />
    </Profiler>,
    { device: GRANTED_PERMISSIONS, services },
  );
  await layOutScanScreen();
  return { device, onOpenPlace, onRender };
}

const waitForLabels = names =>
  waitFor(() => expect(getLabelNames()).toEqual(names));
const moveNorth = (device, meters) =>
  changeDevice(device, offsetPoint(NEW_YORK.center, 0, meters));
const countNearbyRequests = () =>
  fixtureServer.requests.filter(({ url }) => url.pathname === '/places/nearby')
    .length;
const openList = () =>
  fireEvent.press(screen.getByRole('button', { name: /List nearby places/ }));

describe('labels', () => {
  test('give the name, grade, verdict and distance, and open the place', async () => {
    const { onOpenPlace } = await renderScanner([NORTH_DINER]);
    await fireEvent.press(
      await screen.findByRole('button', {
        name: 'North Diner, grade A, Clean, 200 ft',
      }),
    );
    expect(onOpenPlace).toHaveBeenCalledWith(NORTH_DINER.id);
  });

  test('show the published grade where the badge abbreviates it', async () => {
    const grade = {
      sourceGrade: 'Pass w/ Conditions',
      badge: { text: 'Cond.', caption: null },
      verdict: 'mid',
    };
    await renderScanner([{ ...NORTH_DINER, ...grade }]);
    expect(await screen.findByText('Pass w/ Conditions')).toBeOnTheScreen();
  });

  test('follow a turn', async () => {
    const { device } = await renderScanner([NORTH_DINER, EAST_CAFE]);
    await waitForLabels(['North Diner']);
    await changeDevice(device, { headingDegrees: 90 });
    await waitForLabels(['East Cafe']);
  });

  test('use true north: magnetic north is 12° west of it in New York', async () => {
    function CompassSensor({ magneticHeading }) {
      useEffect(() => magneticHeading.set(0), [magneticHeading]);
      return null;
    }
    await renderScanner(
      [createPlaceAt('West Bar', 335, 50), createPlaceAt('East Bar', 10, 50)],
      { CompassSensor },
    );
    await waitForLabels(['West Bar']);
  });

  test('use a field of view of ±30° until the camera has started', async () => {
    const places = [
      createPlaceAt('Inside', 29, 50),
      createPlaceAt('Outside', 31, 50),
    ];
    await renderScanner(places, { CameraPreview: () => null });
    await waitForLabels(['Inside']);
  });

  test("leave out a place at the user's position, which the list shows", async () => {
    await renderScanner([createPlaceAt('Corner Deli', 0, 0), NORTH_DINER]);
    await waitForLabels(['North Diner']);
    await fireEvent.press(screen.getByRole('button', { name: '1 right here' }));
    expect(
      await screen.findByText('Right here · 41 Alder Street'),
    ).toBeOnTheScreen();
  });
});

test('a heading update causes no React render until the set of labels changes', async () => {
  // The place behind the user changes sides, and with it both edge counts.
  const { device, onRender } = await renderScanner([
    NORTH_DINER,
    createPlaceAt('South Grill', 181, 60),
  ]);
  await waitForLabels(['North Diner']);
  await changeDevice(device, {});
  onRender.mockClear();

  for (const headingDegrees of [2, 5, 9, 14, 8, 359, 350, 346]) {
    await changeDevice(device, { headingDegrees });
  }
  expect(onRender).not.toHaveBeenCalled();

  await changeDevice(device, { headingDegrees: 300 });
  await waitForLabels([]);
  expect(onRender).toHaveBeenCalled();
});

test('the status bar is light', async () => {
  const pushStackEntry = jest.spyOn(StatusBar, 'pushStackEntry');
  await renderScanner([NORTH_DINER]);
  expect(pushStackEntry).toHaveBeenLastCalledWith(
    expect.objectContaining({ barStyle: 'light-content' }),
  );
});

describe('the list', () => {
  test('gives directions from the camera and opens a place', async () => {
    const { onOpenPlace } = await renderScanner([NORTH_DINER, EAST_CAFE]);
    await waitForLabels(['North Diner']);
    await openList();
    await fireEvent.press(
      await screen.findByRole('button', { name: /East Cafe.*To your right/ }),
    );
    expect(onOpenPlace).toHaveBeenCalledWith(EAST_CAFE.id);
  });

  test('can be limited to the places in view', async () => {
    await renderScanner([NORTH_DINER, EAST_CAFE]);
    await waitForLabels(['North Diner']);
    await openList();
    await fireEvent.press(await screen.findByText('In view · 1'));
    await screen.findByText('In view · 41 Alder Street');
    expect(screen.queryByText('East Cafe')).toBeNull();
  });

  test('holds all 300 places of a dense block', async () => {
    await renderScanner(
      Array.from({ length: 300 }, (_, index) =>
        createPlaceAt(`Stall ${index}`, index, 20 + index / 3),
      ),
    );
    expect(
      screen.getByRole('button', { name: 'List nearby places, 300' }),
    ).toBeOnTheScreen();
  });
});

describe('nearby places', () => {
  test('are not refetched after a turn or a few steps', async () => {
    const { device } = await renderScanner([NORTH_DINER, EAST_CAFE]);
    await moveNorth(device, 30);
    await changeDevice(device, { headingDegrees: 125 });
    await waitForLabels(['East Cafe']);
    expect(countNearbyRequests()).toBe(1);
  });

  test('include one that comes into range before the next refetch', async () => {
    const { device } = await renderScanner([
      EAST_CAFE,
      createPlaceAt('Far Diner', 0, 185),
    ]);
    await moveNorth(device, 38);
    await waitForLabels(['Far Diner']);
  });

  test('are refetched after real movement', async () => {
    const { device } = await renderScanner([
      NORTH_DINER,
      createPlaceAt('Far Diner', 0, 400),
    ]);
    await moveNorth(device, 300);
    await screen.findByRole('button', { name: 'List nearby places, 1' });
    expect(countNearbyRequests()).toBe(2);
  });

  test('keep their labels, with a toast, when a refetch fails', async () => {
    const { device } = await renderScanner([
      createPlaceAt('North Diner', 0, 120),
    ]);
    fixtureServer.configure({ failure: 'unavailable' });
    await moveNorth(device, 50);
    await screen.findByText(/Showing earlier results/);
    await waitForLabels(['North Diner']);
  });

  test('give way to the error once the user has left the area that they cover', async () => {
    const { device } = await renderScanner([NORTH_DINER]);
    fixtureServer.configure({ failure: 'unavailable' });
    await moveNorth(device, 500);
    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Showing earlier results/)).toBeNull();
  });
});
