import { findHighlights } from './highlight';

const sliceRanges = (text, ranges) =>
  ranges.map(({ start, end }) => text.slice(start, end));

test.each([
  ['olive tre', 'The Olive Tree', ['Olive Tre']],
  ['cafe zeph', 'CAFÉ ZÉPHYRINE', ['CAFÉ ZÉPH']],
  ['café', 'Cafe Finch', ['Cafe']],
  ['cafe', 'Cafe\u0301 Finch', ['Cafe\u0301']],
  ['marlowes', "Marlowe's Noodles", ["Marlowe's"]],
  ['marlowe’s', 'Marlowes Noodles', ['Marlowes']],
  ['juniper and rye', 'Juniper & Rye', ['Juniper & Rye']],
  ['olivetree', 'Olive-Tree Cafe', ['Olive-Tree']],
  ['tree olive', 'Olive Tree Cafe', ['Tree', 'Olive']],
  ['smorre', 'Smørrebrød Hut', ['Smørre']],
  ['饺子', '金鹭饺子馆', ['饺子']],
  ['finch', '🍕 Finch', ['Finch']],
  ['ive', 'Olive Tree', []],
  ['(.*', 'Olive (Tree)', []],
])('query %j in name %j highlights %j', (query, name, expected) => {
  expect(sliceRanges(name, findHighlights(query, name, '').name)).toEqual(
    expected,
  );
});

test('only the words that the name lacks are highlighted in the subtitle', () => {
  const subtitle = '4 Heron Street, Camden';
  const highlights = findHighlights('heron camden', 'Golden Heron', subtitle);
  expect(sliceRanges(subtitle, highlights.subtitle)).toEqual(['Camden']);
});
