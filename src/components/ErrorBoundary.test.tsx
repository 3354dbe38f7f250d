import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Typography } from './Typography';

test('"Start again" remounts the children after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('Render error');
    }
    return <Typography>Recovered</Typography>;
  }
  await render(
    <ErrorBoundary onError={jest.fn()}>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
