import { getOutcomeText, getViolationSummary } from './inspectionText';

test.each([
  [null, 'clean', 5, 'Violation details not published'],
  [null, 'cooked', null, 'Violation details not published'],
  [[], 'cooked', null, 'Violation details not published'],
  [[], 'clean', 0, 'No violations recorded'],
  [[], 'unrated', null, null],
  [[{}], 'mid', 14, '1 violation'],
])(
  'violations %j with verdict %s and score %j read %j',
  (violations, verdict, score, expected) => {
    expect(getViolationSummary({ violations, verdict, score }, true)).toBe(
      expected,
    );
  },
);

test('a source without violations has no summary per visit', () => {
  const inspection = { violations: null, verdict: 'clean', score: 95 };
  expect(getViolationSummary(inspection, false)).toBeNull();
});

test.each([
  ['A', 'A', 'Grade A', 'clean', null],
  ['Z', 'Z', 'Grade pending', 'unrated', 'Grade pending (Z)'],
  ['HE_Fail', 'Fail', 'Failed', 'cooked', 'Failed (HE_Fail)'],
  ['Pass w/ Conditions', 'Pass', 'Passed', 'mid', 'Pass w/ Conditions'],
])('the outcome of grade %s', (grade, text, gradeLabel, verdict, expected) => {
  const inspection = { grade, badge: { text }, gradeLabel, verdict };
  expect(getOutcomeText({ ...inspection, result: null })).toBe(expected);
});

test('an ungraded visit shows its published result', () => {
  expect(getOutcomeText({ badge: null, result: 'No Entry' })).toBe('No Entry');
});
