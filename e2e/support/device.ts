import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/deviceStore';

/** Opens the preview at `path`, with the fake device in state `preset`, and waits until it is running. */
export async function openApp(
  page: Page,
  preset: Partial<DeviceState> = {},
  path = '/',
) {
  await page.addInitScript(state => {
    window.placardDevicePreset = state;
  }, preset);
  await page.goto(path);
  await page.waitForFunction(() => window.placardDevice);
}

/** Changes the fake device. The change survives `page.reload()`. */
export function setDeviceState(page: Page, changes: Partial<DeviceState>) {
  return page.evaluate(state => window.placardDevice!.setState(state), changes);
}

/** Returns the shared messages, opened URLs, prompts and haptics since the page loaded. */
export function getDeviceOutputs(page: Page) {
  return page.evaluate(() => window.placardDevice!.getState().outputs);
}
