import { act, fireEvent, screen } from '@testing-library/react-native';

export function findSearchField() {
  return screen.findByLabelText('Restaurant, cafe or takeaway');
}

export async function typeQuery(text) {
  await fireEvent.changeText(await findSearchField(), text);
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // `fireEvent` awaits the promise of an asynchronous handler outside its own `act`.
  await act(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl(name);
}

/** Searches for `place` in a rendered app and presses its row. */
export async function openPlace(place) {
  await typeQuery(place.name);
  await pressButton(new RegExp(`^${place.name},`));
}
