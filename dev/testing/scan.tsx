import { act, fireEvent, screen } from '@testing-library/react-native';

export const GRANTED_PERMISSIONS = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
};

async function fireLayout(testId, height) {
  await fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: 390, height } },
  });
}

/** Waits for places to load, then supplies the sizes of a 390 × 844 screen, whose field of view is 34°. */
export async function layOutScanScreen() {
  await fireLayout('camera-view', 844);
  await fireLayout('label-viewport', 500);
}

/** Returns the place names of the labels, nearest first. */
export function getLabelNames() {
  return screen.queryAllByTestId('scan-label').map(label => {
    const text = label.props['aria-label'] ?? label.props.accessibilityLabel;
    return text.split(',')[0];
  });
}

/** Changes the fake device, then runs animation frames so that the UI-thread code reacts. */
export async function changeDevice(device, changes) {
  await act(async () => {
    device.setState(changes);
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}
