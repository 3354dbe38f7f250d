import { preventPostcodeBreaks } from './placeText';

test.each([
  ['22 Fenn Road, E8 4AH', '22 Fenn Road, E8\u00a04AH'],
  [
    '1 Mill Lane, EC1A 1BB · Greater London',
    '1 Mill Lane, EC1A\u00a01BB · Greater London',
  ],
  ['58 W 4TH STREET, Manhattan, 10014', '58 W 4TH STREET, Manhattan, 10014'],
])('only a postcode in "%s" gets a no-break space', (address, expected) => {
  expect(preventPostcodeBreaks(address)).toBe(expected);
});
