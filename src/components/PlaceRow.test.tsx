import { fireEvent, screen } from '@testing-library/react-native';

import { FIXTURE_PLACES, renderWithProviders } from '../../dev/testing';
import { PlaceRow } from './PlaceRow';

const renderRow = (place, props) =>
  renderWithProviders(
    <PlaceRow
      place={place}
      subtitle="1 Test Street"
      onPress={jest.fn()}
      {...props}
    />,
  );

test.each([
  ['conditionalPass', /^Pass w\/ Conditions · /],
  ['awaitingInspection', 'Awaiting Inspection'],
  ['gradePending', 'Grade pending'],
  ['oldInspection', 'Jun 9, 2023 · Old inspection'],
])('the %s place has the note %s', async (key, expected) => {
  await renderRow(FIXTURE_PLACES[key]);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the accessibility label holds the whole row', async () => {
  await renderRow(
    { ...FIXTURE_PLACES.british, inspectionDate: '2020-03-02' },
    { distanceMeters: 42 },
  );
  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Olive Tree Kitchen, grade 4 of 5, Clean, 2 Mar 2020, Old inspection, 1 Test Street, 40 m',
  );
});

test('a press reports the place ID', async () => {
  const onPress = jest.fn();
  await renderRow(FIXTURE_PLACES.clean, { onPress });
  await fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledWith('nyc-1');
});

test('the badge is not a separate screen reader element', async () => {
  await renderRow(FIXTURE_PLACES.clean);
  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});
