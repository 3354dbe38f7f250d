import { act, waitFor } from '@testing-library/react-native';

import { renderHookWithProviders } from '../../dev/testing';
import { useCurrentPosition } from './useCurrentPosition';

async function renderLivePosition(options) {
  const { result, device } = await renderHookWithProviders(
    () => useCurrentPosition(options),
    {
      device: { locationPermission: 'granted', lat: 40, lng: -74 },
    },
  );
  await waitFor(() => expect(result.current.isLive).toBe(true));
  return { result, device };
}

test('movement below minMovementMeters is ignored', async () => {
  const { result, device } = await renderLivePosition({
    minMovementMeters: 25,
  });
  await act(() => device.setState({ lat: 40.0001 }));
  expect(result.current.position.lat).toBe(40);
  await act(() => device.setState({ lat: 40.001 }));
  expect(result.current.position.lat).toBe(40.001);
});

test('the watch stops in the background', async () => {
  const { result, device } = await renderLivePosition();
  await act(() => device.setState({ isForeground: false }));
  await act(() => device.setState({ lat: 41 }));
  expect(result.current).toMatchObject({
    position: { lat: 40 },
    isLive: false,
  });
});

test('revoking the permission clears the position', async () => {
  const { result, device } = await renderLivePosition();
  await act(() => device.setState({ locationPermission: 'blocked' }));
  await waitFor(() => expect(result.current.position).toBeNull());
});

test('a watch error sets hasFailed', async () => {
  const { result, device } = await renderLivePosition();
  await act(() => device.setState({ hasPositionFix: false }));
  expect(result.current.hasFailed).toBe(true);
});
