import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderHookWithProviders } from '../../dev/testing';
import { usePreferences } from './PreferencesContext';
import { useShowToast } from './ToastContext';

test('a toast is announced', async () => {
  const { result } = await renderHookWithProviders(useShowToast);
  await act(() => result.current({ message: 'Removed Marlow Deli' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Removed Marlow Deli',
  );
});

test('pressing the action runs it and dismisses the toast', async () => {
  const onPress = jest.fn();
  const { result } = await renderHookWithProviders(useShowToast);
  await act(() =>
    result.current({ message: 'Removed', action: { label: 'Undo', onPress } }),
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});

test('a failed write shows a toast and keeps the stored value', async () => {
  const { result } = await renderHookWithProviders(usePreferences, {
    device: { isStorageWritable: false },
  });
  await act(() =>
    result.current.updatePreferences(current => ({
      ...current,
      units: 'metric',
    })),
  );
  expect(screen.getByText(/Couldn't save that change/)).toBeOnTheScreen();
  expect(result.current.preferences.units).toBe('auto');
});
