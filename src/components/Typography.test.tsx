import { render, screen } from '@testing-library/react-native';

import { Typography } from './Typography';

test.each([
  [{ variant: 'title' }, 1.3],
  [{ variant: 'title', maxFontSizeMultiplier: 1.1 }, 1.1],
  [{ variant: 'body' }, undefined],
])('text with %j has the font scale bound %s', async (props, expected) => {
  await render(<Typography {...props}>Text</Typography>);
  expect(screen.getByText('Text').props.maxFontSizeMultiplier).toBe(expected);
});
