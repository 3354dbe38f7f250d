import { FIXTURE_PLACES } from '../../../dev/fixture-server/places';
import { describeGradeChange, getChangeDirection } from './gradeChange';

const { clean, mid, gradePending } = FIXTURE_PLACES;
const closed = { ...clean, verdict: 'cooked', status: 'closed_by_authority' };

test.each([
  ['went from A to B', 'worse', clean, mid],
  ['went from B to A', 'better', mid, clean],
  ['went from A to Z', 'neutral', clean, gradePending],
  ['went from Clean to Mid', 'worse', clean, { ...clean, verdict: 'mid' }],
  ['was closed by the health authority', 'worse', clean, closed],
  ['has reopened', 'better', closed, clean],
])('a place that %s is %s', (description, direction, previous, current) => {
  expect(describeGradeChange(previous, current)).toBe(description);
  expect(getChangeDirection(previous, current)).toBe(direction);
});
