import { FIXTURE_PLACES } from '../../../../dev/fixture-server/places';
import { formatShareMessage } from './shareMessage';

const { mid, british, conditionalPass, awaitingInspection } = FIXTURE_PLACES;

const formatLines = place =>
  formatShareMessage(place, 'https://placard.example').split('\n');

test('the message has the name, address, grade, date, verdict and link', () => {
  expect(formatLines({ ...mid, inspectionDate: '2026-11-06' })).toEqual([
    'Golden Heron Noodles',
    '58 Alder Street, New York City',
    'Official grade: B',
    'Inspected Nov 6, 2026',
    "Placard's verdict: Mid",
    'https://placard.example/p/nyc-2',
  ]);
});

test.each([
  ['Official grade: 4 of 5', british],
  ['Official grade: Pass w/ Conditions', conditionalPass],
  ['Official grade: Awaiting Inspection', awaitingInspection],
  ['Official grade: Z · Grade pending', FIXTURE_PLACES.gradePending],
  [
    'Official grade: 4 of 5 · New rating pending',
    { ...british, status: 'new_rating_pending' },
  ],
  [
    'Official grade: B · Closed by the health department',
    {
      ...mid,
      status: 'closed_by_authority',
      gradeLabel: 'Closed by the health department',
    },
  ],
  ['Inspected 2 Mar 2026', { ...british, inspectionDate: '2026-03-02' }],
  ['No inspection date published', { ...mid, inspectionDate: null }],
  ['As of Jun 2, 2026', { ...mid, fetchedAt: '2026-06-02T12:00:00Z' }],
  ['https://placard.example/p/nyc-a%20b', { ...mid, id: 'nyc-a b' }],
])('the message has the line "%s"', (expected, place) => {
  expect(formatLines(place)).toContain(expected);
});
