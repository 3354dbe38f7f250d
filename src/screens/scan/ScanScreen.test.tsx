import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { NEW_YORK } from '../../../dev/fixture-server/areas';
import { createPlaceAt } from '../../../dev/fixture-server/scanPlaces';
import {
  fixtureServer,
  renderApp,
  renderWithProviders,
} from '../../../dev/testing';
import {
  changeDevice,
  getLabelNames,
  GRANTED_PERMISSIONS,
  layOutScanScreen,
} from '../../../dev/testing/scan';
import { pressButton } from '../../../dev/testing/searchActions';
import { ScanScreen } from './ScanScreen';

const PLACES = [
  createPlaceAt('North Diner', 0, 60),
  createPlaceAt('East Cafe', 90, 40),
];

beforeEach(() => fixtureServer.configure({ places: PLACES }));

const openScan = (deviceState = {}, services = {}) =>
  renderWithProviders(<ScanScreen navigation={{ navigate: jest.fn() }} />, {
    device: { ...GRANTED_PERMISSIONS, ...deviceState },
    services,
  });

const getOutputValues = (device, outputType) =>
  device
    .getState()
    .outputs.filter(({ type }) => type === outputType)
    .map(({ value }) => value);

async function expectNorthLabel() {
  await layOutScanScreen();
  await waitFor(() => expect(getLabelNames()).toEqual(['North Diner']));
}

describe('permissions', () => {
  const UNDETERMINED = {
    cameraPermission: 'requestable',
    locationPermission: 'requestable',
  };

  test('an explanation precedes both prompts', async () => {
    const { device } = await openScan(UNDETERMINED);
    await screen.findByText('Point at a street, read its grades');
    expect(getOutputValues(device, 'prompt')).toEqual([]);

    await pressButton('Continue');
    await expectNorthLabel();
    expect(getOutputValues(device, 'prompt')).toEqual(['camera', 'location']);
  });

  test('refusing the camera skips the location prompt', async () => {
    const { device } = await openScan({
      ...UNDETERMINED,
      cameraPromptResult: 'blocked',
    });
    await pressButton('Continue');
    await screen.findByText('Scan needs the camera');
    expect(getOutputValues(device, 'prompt')).toEqual(['camera']);
  });

  describe.each([
    [{ cameraPermission: 'blocked' }, 'Scan needs the camera'],
    [{ locationPermission: 'blocked' }, 'Scan needs your location'],
    [{ locationPermission: 'unavailable' }, /Turn on your phone's location/],
    [{ locationPermission: 'approximate' }, 'Scan needs your precise location'],
  ])('with %j', (deviceState, expectedText) => {
    test('the screen explains why and opens Settings', async () => {
      const { device } = await openScan(deviceState);
      await screen.findByText(expectedText);
      await pressButton('Open Settings');
      expect(getOutputValues(device, 'settings')).toHaveLength(1);
    });

    test('labels appear on return from Settings', async () => {
      const { device } = await openScan(deviceState);
      await screen.findByText(expectedText);
      await changeDevice(device, GRANTED_PERMISSIONS);
      await expectNorthLabel();
    });
  });
});

describe('position', () => {
  test('is awaited with a progress indicator', async () => {
    await openScan({}, { location: { watchPosition: () => () => {} } });
    expect(
      await screen.findByRole('progressbar', { name: 'Finding your location' }),
    ).toBeOnTheScreen();
  });

  test.each([{ accuracyMeters: 51 }, { hasPositionFix: false }])(
    'with %j, labels wait for an accuracy of 50 m',
    async deviceState => {
      const { device } = await openScan(deviceState);
      await screen.findByText('Waiting for a better location fix.');
      expect(getLabelNames()).toEqual([]);

      await changeDevice(device, { accuracyMeters: 50, hasPositionFix: true });
      await expectNorthLabel();
    },
  );

  test('with no place in range says that nothing is nearby', async () => {
    fixtureServer.configure({ places: [createPlaceAt('Far Diner', 0, 170)] });
    await openScan();
    expect(
      await screen.findByText(/no places within 490 ft/),
    ).toBeOnTheScreen();
  });

  test('outside coverage offers the covered areas', async () => {
    await openScan({ lat: 48.8566, lng: 2.3522 });
    await pressButton('See covered areas');
    expect(
      await screen.findByRole('button', { name: 'Chicago' }),
    ).toBeOnTheScreen();
  });
});

describe('hardware', () => {
  test.each([{ cameraPermission: 'unavailable' }, { hasCamera: false }])(
    'with %j, places are listed with compass points',
    async deviceState => {
      await openScan(deviceState);
      await screen.findByText(/The camera isn't available/);
      expect(
        await screen.findByText('East · 41 Alder Street'),
      ).toBeOnTheScreen();
    },
  );

  test('a failed camera can be tried again', async () => {
    const { device } = await openScan({ hasCamera: false });
    await screen.findByText(/The camera isn't available/);
    await changeDevice(device, { hasCamera: true });
    await pressButton('Retry');
    await expectNorthLabel();
  });

  test('without a compass, places are listed until a heading arrives', async () => {
    const { device } = await openScan({ hasCompass: false });
    await screen.findByText(
      /The compass isn't available/,
      {},
      { timeout: 15_000 },
    );
    await screen.findByText('East · 41 Alder Street');

    await changeDevice(device, { hasCompass: true });
    await expectNorthLabel();
  });

  test('the compass hint appears only above 30°', async () => {
    const { device } = await openScan({ compassAccuracyDegrees: 30 });
    await expectNorthLabel();
    expect(screen.queryByText(/Low compass accuracy/)).toBeNull();

    await changeDevice(device, { compassAccuracyDegrees: 31 });
    expect(screen.getByText(/Low compass accuracy/)).toBeOnTheScreen();
  });
});

describe('network', () => {
  test('offline says so, and labels appear on reconnect', async () => {
    const { device } = await openScan({ isOnline: false });
    await screen.findByText("You're offline");
    await changeDevice(device, { isOnline: true });
    await expectNorthLabel();
  });

  test('a server error can be retried', async () => {
    fixtureServer.configure({ failure: 'unavailable' });
    await openScan();
    await screen.findByText('Placard is having trouble right now.');
    fixtureServer.configure({ failure: null });
    await pressButton('Retry');
    await expectNorthLabel();
  });
});

describe('camera, compass and location', () => {
  async function openScanWithSensorCounts() {
    const counts = { compass: 0, location: 0 };
    function startSensor(name) {
      counts[name] += 1;
      return () => {
        counts[name] -= 1;
      };
    }
    const services = {
      CompassSensor: function CountedSensor({ magneticHeading }) {
        useEffect(() => magneticHeading.set(12), [magneticHeading]);
        useEffect(() => startSensor('compass'), []);
        return null;
      },
      location: {
        watchPosition(observer) {
          observer.onPosition({ ...NEW_YORK.center, accuracyMeters: 5 });
          return startSensor('location');
        },
      },
    };
    const app = await renderApp({ device: GRANTED_PERMISSIONS, services });
    await fireEvent.press(await screen.findByRole('tab', { name: 'Scan' }));
    await expectNorthLabel();
    expect(counts).toEqual({ compass: 1, location: 1 });
    return { ...app, counts };
  }

  const getStoppedCamera = () =>
    screen.getByTestId('camera-stopped', { includeHiddenElements: true });

  test('stop in the background and restart on return', async () => {
    const { device, counts } = await openScanWithSensorCounts();
    await changeDevice(device, { isForeground: false });
    expect(getStoppedCamera()).toBeOnTheScreen();
    expect(counts).toEqual({ compass: 0, location: 0 });

    await changeDevice(device, { isForeground: true });
    expect(screen.getByTestId('camera-running')).toBeOnTheScreen();
    expect(counts).toEqual({ compass: 1, location: 1 });
  });

  test('stop under Place Detail', async () => {
    const { counts } = await openScanWithSensorCounts();
    await pressButton(/North Diner/);
    await screen.findByRole('heading', { name: 'North Diner' });
    expect(getStoppedCamera()).toBeOnTheScreen();
    expect(counts).toEqual({ compass: 0, location: 0 });
  });
});
