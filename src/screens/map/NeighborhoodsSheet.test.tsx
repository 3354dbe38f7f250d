import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fixtureServer } from '../../../dev/testing';
import {
  getPinLabels,
  panMapTo,
  pressControl,
  renderNewYorkMap,
} from '../../../dev/testing/map';

async function openSheet() {
  await renderNewYorkMap();
  await pressControl('Neighborhoods');
  await screen.findByText('Chelsea');
}

const getRowNames = () =>
  screen
    .getAllByRole('button', { name: /% clean/ })
    .map(row => row.props.accessibilityLabel.split('.')[0]);

test('lists the area in view by name, with each verdict mix', async () => {
  await openSheet();
  expect(getRowNames()).toEqual(['Chelsea', "Hell's Kitchen", 'West Village']);
  expect(
    screen.getByLabelText(
      'Chelsea. 85% clean. 170 clean, 20 mid, 10 cooked, 12 unrated',
    ),
  ).toBeOnTheScreen();
});

test('"Cleanest first" puts three clean places last', async () => {
  await openSheet();
  await pressControl('Cleanest first', 'radio');
  await waitFor(() =>
    expect(getRowNames()).toEqual([
      'West Village',
      'Chelsea',
      "Hell's Kitchen",
    ]),
  );
});

test('the text field filters the list', async () => {
  await openSheet();
  await fireEvent.changeText(
    screen.getByLabelText('Filter neighborhoods'),
    'hells',
  );
  await waitFor(() => expect(getRowNames()).toEqual(["Hell's Kitchen"]));
});

test('a neighborhood of another area shows its places', async () => {
  await openSheet();
  await pressControl('Area: New York City');
  await pressControl('Chicago', 'radio');
  await pressControl(/^Loop\./);
  await waitFor(() => expect(getPinLabels()).toContain('The Olive Tree, Mid'));
});

test('outside coverage the sheet starts with the areas', async () => {
  await renderNewYorkMap();
  await panMapTo({ lat: 48.85, lng: 2.35 });
  await pressControl('Neighborhoods');
  await pressControl('Chicago');
  expect(await screen.findByText('Logan Square')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  await renderNewYorkMap();
  fixtureServer.configure({ failure: 'unavailable' });
  await pressControl('Neighborhoods');
  await screen.findByText("That didn't load");

  fixtureServer.configure({ failure: null });
  await pressControl('Retry');
  expect(await screen.findByText('Chelsea')).toBeOnTheScreen();
});
