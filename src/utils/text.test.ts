import { joinParts, splitByRanges } from './text';

test('joinParts skips empty parts', () => {
  expect(joinParts(['7 Tanner Place', null, '', 'Cafe'])).toBe(
    '7 Tanner Place · Cafe',
  );
});

test('splitByRanges accepts unordered and overlapping ranges', () => {
  const ranges = [
    { start: 6, end: 9 },
    { start: 4, end: 7 },
  ];
  expect(splitByRanges('The Olive Tree', ranges)).toEqual([
    { text: 'The ', isHighlighted: false },
    { text: 'Oli', isHighlighted: true },
    { text: 've', isHighlighted: true },
    { text: ' Tree', isHighlighted: false },
  ]);
});
