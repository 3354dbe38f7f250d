import { act, waitFor } from '@testing-library/react-native';

import { renderHookWithProviders } from '../../dev/testing';
import { usePermission } from './usePermission';

async function renderLocationPermission(deviceState) {
  const { result, device } = await renderHookWithProviders(
    () => usePermission('location'),
    { device: deviceState },
  );
  await waitFor(() => expect(result.current.status).not.toBe('checking'));
  return { result, device };
}

test('mounting shows no prompt', async () => {
  const { result, device } = await renderLocationPermission();
  expect(result.current.status).toBe('undetermined');
  expect(device.getState().outputs).toEqual([]);
});

test.each([
  ['granted', 'granted', true],
  ['approximate', 'granted', false],
  ['blocked', 'denied', false],
  ['requestable', 'denied', false],
])(
  'the prompt result %s gives status %s',
  async (locationPromptResult, status, isPrecise) => {
    const { result } = await renderLocationPermission({ locationPromptResult });
    await act(() => result.current.request());
    await waitFor(() =>
      expect(result.current).toMatchObject({ status, isPrecise }),
    );
  },
);

test('a grant in the system settings applies on return to the foreground', async () => {
  const { result, device } = await renderLocationPermission({
    locationPermission: 'blocked',
  });
  await act(() => device.setState({ locationPermission: 'granted' }));
  await waitFor(() => expect(result.current.status).toBe('granted'));
});
