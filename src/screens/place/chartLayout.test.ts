import { AUSTIN, CHICAGO, NEW_YORK } from '../../../dev/fixture-server/areas';
import { layOutChart } from './chartLayout';

const WITHOUT_BANDS = {
  scale: [],
  scoreChart: { isHigherBetter: false, bands: [] },
};

const createScored = scores =>
  scores.map(score => ({ score, verdict: 'unrated' }));
const createRated = verdicts =>
  verdicts.map(verdict => ({ score: null, verdict }));
const getBandsOfPoints = ({ bands, points }) =>
  points.map(({ y }) => bands[Math.floor(y * bands.length)]);

test.each([
  ['fewer is better', NEW_YORK, [150, 28, 27, 14, 13, 0]],
  ['higher is better', AUSTIN, [40, 79, 80, 89, 90, 100]],
  ['there are no bands', WITHOUT_BANDS, [95, 30, 5, 0]],
])('a better score is higher where %s', (_name, area, worstFirst) => {
  const { points } = layOutChart(createScored(worstFirst), area);
  points.slice(1).forEach(({ y }, index) => {
    expect(y).toBeGreaterThan(points[index].y);
  });
});

test.each([
  [NEW_YORK.name, NEW_YORK, [150, 28, 27, 14, 13, 0]],
  [AUSTIN.name, AUSTIN, [40, 79, 80, 89, 90, 100]],
])('boundary scores in %s lie in their bands', (_name, area, scores) => {
  expect(getBandsOfPoints(layOutChart(createScored(scores), area))).toEqual([
    ...['clean', 'clean'],
    ...['mid', 'mid'],
    ...['cooked', 'cooked'],
  ]);
});

test('equal scores without bands have a finite position', () => {
  const { points } = layOutChart(createScored([0, 0]), WITHOUT_BANDS);
  expect(points.map(({ y }) => y)).toEqual([0.2, 0.2]);
});

test('a chart by verdict omits ungraded visits', () => {
  const inspections = createRated(['clean', 'unrated', 'cooked']);
  expect(getBandsOfPoints(layOutChart(inspections, CHICAGO))).toEqual([
    'cooked',
    'clean',
  ]);
});

test('a long history plots its latest eight results', () => {
  const scores = Array.from({ length: 40 }, (_, index) => index);
  const { points, omittedCount } = layOutChart(createScored(scores), NEW_YORK);
  expect(points.map(({ inspection }) => inspection.score)).toEqual([
    7, 6, 5, 4, 3, 2, 1, 0,
  ]);
  expect(omittedCount).toBe(32);
});

test('one result has no chart', () => {
  expect(layOutChart(createScored([12, null]), NEW_YORK)).toBeNull();
});
