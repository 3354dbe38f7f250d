import { fireEvent, screen } from '@testing-library/react-native';

export function findSearchField() {
  return screen.findByLabelText('Restaurant, cafe or takeaway');
}

export async function typeQuery(text) {
  await fireEvent.changeText(await findSearchField(), text);
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Searches for `place` in a rendered app and presses its row. */
export async function openPlace(place) {
  await typeQuery(place.name);
  await pressButton(new RegExp(`^${place.name},`));
}
