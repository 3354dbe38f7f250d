import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  getPinLabels,
  getRequestQueries,
  pressControl,
  renderNewYorkMap,
} from '../../../dev/testing/map';

const getField = () => screen.getByLabelText('Address or neighborhood');
const typeText = text => fireEvent.changeText(getField(), text);
const expectChicagoPins = () =>
  waitFor(() => expect(getPinLabels()).toContain('The Olive Tree, Mid'));

test('a suggestion moves the map', async () => {
  await renderNewYorkMap();
  await typeText('loop');
  await pressControl('Loop, Neighborhood, Chicago');
  await expectChicagoPins();
});

test('the request has the trimmed text and the area in view', async () => {
  await renderNewYorkMap();
  await typeText(' chelsea ');
  await screen.findByText('Chelsea');
  expect(getRequestQueries('/geocode').map(String)).toEqual([
    'q=chelsea&areaId=us-nyc',
  ]);
});

test('submitting takes the first result of the new text, not of the earlier text', async () => {
  await renderNewYorkMap();
  await typeText('chelsea');
  await screen.findByText('Chelsea');
  await typeText('loop');
  await fireEvent(getField(), 'submitEditing');
  await expectChicagoPins();
});

test('text without a match says so', async () => {
  await renderNewYorkMap();
  await typeText('atlantis');
  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

test('an offline search keeps the text and offers a retry', async () => {
  const { device } = await renderNewYorkMap();
  await act(() => device.setState({ isOnline: false }));
  await typeText('loop');
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('loop');
});

test('leaving the tab closes the search', async () => {
  await renderNewYorkMap();
  await typeText('loop');
  await pressControl('Search', 'tab');
  await pressControl('Map', 'tab');
  expect(
    screen.getByRole('button', { name: 'Neighborhoods' }),
  ).toBeOnTheScreen();
});

test('the suggestions end above a keyboard that opened before they mounted', async () => {
  await renderNewYorkMap();
  const event = { endCoordinates: { height: 336, screenY: 508 } };
  await act(() => DeviceEventEmitter.emit('keyboardWillShow', event));
  await fireEvent(getField(), 'focus');
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', event));
  expect(screen.getByTestId('map-suggestions')).toHaveStyle({
    marginBottom: 344,
  });
  await act(() => DeviceEventEmitter.emit('keyboardDidHide', event));
});
