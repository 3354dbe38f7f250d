import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { FIXTURE_AREAS, renderWithProviders } from '../../dev/testing';
import { AreaList } from './AreaList';
import { BottomSheet } from './BottomSheet';

function AreaSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <BottomSheet title="Area" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <AreaList
        areas={FIXTURE_AREAS}
        selectedAreaId="us-boston"
        onSelectArea={jest.fn()}
      />
    </BottomSheet>
  );
}

test('an open sheet shows its content', async () => {
  await renderWithProviders(<AreaSheet />);
  expect(screen.getByRole('radio', { name: 'Boston' })).toBeChecked();
});

test('a tap on the backdrop closes the sheet', async () => {
  await renderWithProviders(<AreaSheet />);
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(screen.queryByText('Area')).not.toBeOnTheScreen());
});

test('the VoiceOver escape handler is on a view that Fabric keeps', async () => {
  await renderWithProviders(<AreaSheet />);
  const [view] = screen.container.queryAll(
    ({ props }) => props.onAccessibilityEscape,
  );
  expect(view).toHaveProp('collapsable', false);
});
