import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  FIXTURE_AREAS,
  fixtureServer,
  renderHookWithProviders,
  renderWithProviders,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/searchActions';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import { SettingsScreen } from './SettingsScreen';

test('every area is listed with its attribution', async () => {
  await renderWithProviders(<SettingsScreen />);
  for (const { name, attribution } of FIXTURE_AREAS) {
    expect(await screen.findByText(name)).toBeOnTheScreen();
    expect(screen.getAllByText(attribution, { exact: false })).not.toEqual([]);
  }
  expect(screen.getAllByText(/^Last refreshed/)).toHaveLength(
    FIXTURE_AREAS.length,
  );
});

test('the data sources can be retried after a failure', async () => {
  fixtureServer.configure({ failure: 'unavailable' });
  await renderWithProviders(<SettingsScreen />);
  await screen.findByText(/The list of sources didn't load/);
  fixtureServer.configure({ failure: null });
  await pressButton('Retry');
  expect(await screen.findByText('New York City')).toBeOnTheScreen();
});

test('the distance units survive a restart', async () => {
  await renderWithProviders(<SettingsScreen />);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Metric' }));
  await screen.unmount();
  await renderWithProviders(<SettingsScreen />);
  await screen.findByText('New York City');
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('recent searches can be cleared', async () => {
  const { result, unmount } = await renderHookWithProviders(useRecentSearches);
  await act(() => result.current.addRecentSearch('tacos'));
  await unmount();
  await renderWithProviders(<SettingsScreen />);
  await screen.findByText('New York City');
  await pressButton('Clear recent searches');
  await screen.findByText('Recent searches cleared');
  expect(
    screen.getByRole('button', { name: 'Clear recent searches' }),
  ).toBeDisabled();
});
