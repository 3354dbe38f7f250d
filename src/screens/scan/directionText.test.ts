import { describeDirection } from './directionText';

const VIEW = {
  headingDegrees: 350,
  fieldOfViewDegrees: 34,
  labeledPlaceIds: ['labeled'],
};

test.each([
  [5, 'In view'],
  [8, 'To your right'],
  [300, 'To your left'],
  [170, 'Behind you'],
  [null, 'Right here'],
])('at heading 350, bearing %s is "%s"', (bearing, expected) => {
  expect(describeDirection('unlabeled', bearing, VIEW)).toBe(expected);
});

test('a label that lingers past the edge is in view', () => {
  expect(describeDirection('labeled', 8, VIEW)).toBe('In view');
});

test.each([
  [350, 'North'],
  [50, 'Northeast'],
  [270, 'West'],
])('without a view, bearing %d is "%s"', (bearing, expected) => {
  expect(describeDirection('unlabeled', bearing, null)).toBe(expected);
});
