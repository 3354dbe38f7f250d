import { act, fireEvent, screen } from '@testing-library/react-native';

import { fixtureServer, renderApp } from '../../../dev/testing';

const typeQuery = async text =>
  fireEvent.changeText(
    await screen.findByLabelText('Restaurant, cafe or takeaway'),
    text,
  );

test('a query lists the matching places', async () => {
  await renderApp();
  await typeQuery('heron');
  expect(
    await screen.findByRole('button', {
      name: /^Golden Heron Noodles, grade B, Mid/,
    }),
  ).toBeOnTheScreen();
});

test('a server failure shows a toast and keeps the previous results', async () => {
  await renderApp();
  await typeQuery('heron');
  await screen.findByText('Golden Heron Noodles');

  fixtureServer.configure({ failure: 'unavailable' });
  await typeQuery('juniper');
  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('Golden Heron Noodles')).toBeOnTheScreen();
});

test('an offline search reruns on reconnect', async () => {
  const { device } = await renderApp({ device: { isOnline: false } });
  await typeQuery('heron');
  await screen.findByText("You're offline");

  await act(() => device.setState({ isOnline: true }));
  expect(await screen.findByText('Golden Heron Noodles')).toBeOnTheScreen();
});
