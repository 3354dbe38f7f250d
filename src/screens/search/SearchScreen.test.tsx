import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPlace,
  FIXTURE_PLACES,
  fixtureServer,
  renderApp,
} from '../../../dev/testing';
import {
  findSearchField,
  openPlace,
  pressButton,
  typeQuery,
} from '../../../dev/testing/searchActions';

const getRequestedQueries = () =>
  fixtureServer.requests
    .filter(({ url }) => url.pathname === '/places')
    .map(({ url }) => url.searchParams.get('q'));

async function selectArea(name) {
  await pressButton(/^Area:/);
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function renderHeronResults() {
  const app = await renderApp();
  await typeQuery('heron');
  await screen.findByText('Golden Heron Noodles');
  return app;
}

describe('queries', () => {
  test('a query lists the matching places', async () => {
    await renderApp();
    await typeQuery('heron');
    expect(
      await screen.findByRole('button', {
        name: /^Golden Heron Noodles, grade B, Mid/,
      }),
    ).toBeOnTheScreen();
  });

  test('only the last of several keystrokes is requested', async () => {
    await renderApp();
    await typeQuery('her');
    await typeQuery(' heron ');
    await screen.findByText('Golden Heron Noodles');
    expect(getRequestedQueries()).toEqual(['heron']);
  });

  test.each([
    ['one character', 'h', /at least 2 characters/],
    ['an overlong query', 'h'.repeat(201), /too long to search/],
  ])('%s shows a hint instead of results', async (_name, text, hint) => {
    await renderHeronResults();
    await typeQuery(text);
    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(screen.queryByText('Golden Heron Noodles')).toBeNull();
  });

  test('skeletons show until the first results arrive', async () => {
    fixtureServer.configure({ delayMs: 60_000 });
    await renderApp();
    await typeQuery('heron');
    expect(screen.getByLabelText('Loading places')).toBeOnTheScreen();
  });
});

describe('areas', () => {
  test('a selected area limits the results', async () => {
    await renderApp();
    await selectArea('Austin');
    await typeQuery('olive');
    expect(await screen.findByText('Olive Tree Cafe')).toBeOnTheScreen();
    expect(screen.queryByText('Olive Tree Kitchen')).toBeNull();
  });

  test('an empty result explains trading names', async () => {
    await renderApp();
    await typeQuery('no such place');
    expect(await screen.findByText(/trading name/)).toBeOnTheScreen();
  });

  test('an empty result in one area widens to all areas', async () => {
    await renderApp();
    await selectArea('Austin');
    await typeQuery('heron');
    await pressButton('Search all areas');
    expect(await screen.findByText('Golden Heron Noodles')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  async function renderRecentSearch() {
    await renderHeronResults();
    await fireEvent(await findSearchField(), 'submitEditing');
    await pressButton('Clear text');
    return screen.findByRole('button', { name: 'Recent search: heron' });
  }

  test('a submitted query can be repeated', async () => {
    await fireEvent.press(await renderRecentSearch());
    expect(await screen.findByText('Golden Heron Noodles')).toBeOnTheScreen();
  });

  test('a long press removes a query', async () => {
    await fireEvent(await renderRecentSearch(), 'longPress');
    await waitFor(() => expect(screen.queryByText('heron')).toBeNull());
  });

  test('opening a result records its query', async () => {
    await renderApp();
    await openPlace(FIXTURE_PLACES.mid);
    await pressButton('Back');
    await pressButton('Clear text');
    expect(
      await screen.findByLabelText('Recent search: Golden Heron Noodles'),
    ).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a server failure shows a toast and keeps the previous results', async () => {
    await renderHeronResults();
    fixtureServer.configure({ failure: 'unavailable' });
    await typeQuery('juniper');
    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(screen.getByText('Golden Heron Noodles')).toBeOnTheScreen();
  });

  test('a failure after an empty result claims no earlier results', async () => {
    await renderApp();
    await typeQuery('no such place');
    await screen.findByText('No places found');
    fixtureServer.configure({ failure: 'unavailable' });
    await typeQuery('heron');
    await screen.findByText("That didn't load");
    expect(screen.queryByText(/earlier results/)).toBeNull();
  });

  test('previous results name their query and offer a retry', async () => {
    await renderHeronResults();
    fixtureServer.configure({ failure: 'unavailable' });
    await typeQuery('juniper');
    await screen.findByText('These are earlier results for “heron”.');

    fixtureServer.configure({ failure: null });
    await pressButton('Retry');
    expect(await screen.findByText('Juniper & Rye')).toBeOnTheScreen();
  });

  test('a failed next page keeps the list and can be loaded again', async () => {
    const places = Array.from({ length: 25 }, (_, index) =>
      createPlace({ id: `nyc-${index}`, name: `Owl ${index}` }),
    );
    fixtureServer.configure({ places });
    await renderApp();
    await typeQuery('owl');
    await screen.findByText('Owl 0');

    fixtureServer.configure({ failure: 'unavailable' });
    await fireEvent(screen.getByTestId('place-list'), 'endReached');
    await screen.findByText("More places didn't load.");
    expect(screen.getByText('Owl 0')).toBeOnTheScreen();

    fixtureServer.configure({ failure: null });
    await pressButton('Load more');
    await waitFor(() => {
      expect(screen.queryByText("More places didn't load.")).toBeNull();
      expect(screen.queryByLabelText('Loading places')).toBeNull();
    });
  });

  test('going offline is stated above the results', async () => {
    const { device } = await renderHeronResults();
    await act(() => device.setState({ isOnline: false }));
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Golden Heron Noodles')).toBeOnTheScreen();
  });

  test('an offline search reruns on reconnect', async () => {
    const { device } = await renderApp({ device: { isOnline: false } });
    await typeQuery('heron');
    await screen.findByText("You're offline");

    await act(() => device.setState({ isOnline: true }));
    expect(await screen.findByText('Golden Heron Noodles')).toBeOnTheScreen();
  });
});

test('the Search shortcut mounts a field that takes focus once it is attached', async () => {
  const { device } = await renderApp();
  expect(await findSearchField()).toHaveProp('autoFocus', false);
  await act(() => device.setState({ incomingUrl: 'placard://search' }));
  expect(await findSearchField()).toHaveProp('autoFocus', true);
});
