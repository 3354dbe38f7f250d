import { act, waitFor } from '@testing-library/react-native';

import {
  createPlace,
  fixtureServer,
  renderHookWithProviders,
} from '../../dev/testing';
import { usePlaceSearchQuery } from './usePlaceSearchQuery';

const BRANCHES = Array.from({ length: 25 }, (_, index) =>
  createPlace({ id: `nyc-${index}`, name: 'Daybreak Owl' }),
);

test('a place that shifts onto the next page is listed once', async () => {
  fixtureServer.configure({ places: BRANCHES });
  const { result } = await renderHookWithProviders(() =>
    usePlaceSearchQuery({ q: 'owl' }),
  );
  await waitFor(() => expect(result.current.data?.isTruncated).toBe(true));

  const newBranch = createPlace({ id: 'nyc-new', name: 'Daybreak Owl' });
  fixtureServer.configure({ places: [newBranch, ...BRANCHES] });
  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.data.isTruncated).toBe(false));
  expect(result.current.data.places).toEqual(BRANCHES);
});
