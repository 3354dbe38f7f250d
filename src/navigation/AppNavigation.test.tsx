import { act, fireEvent, screen } from '@testing-library/react-native';

import { FIXTURE_PLACES, renderApp } from '../../dev/testing';
import { pressButton } from '../../dev/testing/searchActions';

const { clean, mid } = FIXTURE_PLACES;

const findSelectedTab = name =>
  screen.findByRole('tab', { name, selected: true });
const findHeading = name => screen.findByRole('heading', { name });
const openUrl = (device, incomingUrl) =>
  act(() => device.setState({ incomingUrl }));

async function quitOnTab(name) {
  await renderApp();
  await fireEvent.press(await screen.findByRole('tab', { name }));
  await screen.unmount();
}

test('the last tab is restored without a permission prompt', async () => {
  await quitOnTab('Scan');
  const { device } = await renderApp();
  expect(await findSelectedTab('Scan')).toBeOnTheScreen();
  await findHeading('Scan');
  expect(device.getState().outputs).toEqual([]);
});

test('a shortcut takes precedence over the last tab', async () => {
  await quitOnTab('Saved');
  await renderApp({ device: { incomingUrl: 'placard://scan' } });
  expect(await findSelectedTab('Scan')).toBeOnTheScreen();
});

test('a link at launch opens the place above the last tab', async () => {
  await quitOnTab('Saved');
  await renderApp({ device: { incomingUrl: `placard://p/${clean.id}` } });
  await findHeading(clean.name);
  await pressButton('Back');
  expect(await findSelectedTab('Saved')).toBeOnTheScreen();
});

test('a second link replaces the open place', async () => {
  const { device } = await renderApp();
  await openUrl(device, `placard://p/${clean.id}`);
  await findHeading(clean.name);
  await openUrl(device, `https://placard.example/p/${mid.id}`);
  expect(await findHeading(mid.name)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: clean.name })).toBeNull();
});

test('a shortcut closes the open place', async () => {
  const { device } = await renderApp({
    device: { incomingUrl: `placard://p/${clean.id}` },
  });
  await findHeading(clean.name);
  await openUrl(device, 'placard://scan');
  expect(await findSelectedTab('Scan')).toBeOnTheScreen();
  expect(screen.queryByText(clean.name, { hidden: true })).toBeNull();
});

test('a link that arrives during launch is opened', async () => {
  const launch = Promise.withResolvers();
  const links = {
    getInitialUrl: () => launch.promise,
    subscribe(listener) {
      listener(`placard://p/${clean.id}`);
      return () => undefined;
    },
  };
  await renderApp({ services: { links } });
  await act(() => launch.resolve(null));
  expect(await findHeading(clean.name)).toBeOnTheScreen();
});

test('an unknown link leads to Search', async () => {
  await renderApp({ device: { incomingUrl: 'placard://p/nyc-%' } });
  await findHeading("That link doesn't work");
  await pressButton('Search for a place');
  expect(await findSelectedTab('Search')).toBeOnTheScreen();
});
