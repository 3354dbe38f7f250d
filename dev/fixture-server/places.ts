import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type {
  Area,
  Inspection,
  PlaceDetail,
  Verdict,
} from '../../src/services/api/types';
import { AUSTIN, CHICAGO, LONDON, NEW_YORK } from './areas';

export function getDateDaysAgo(dayCount: number): string {
  return format(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}

function createGrade(
  text: string,
  verdict: Verdict,
  gradeLabel: string,
  caption: string | null = null,
) {
  return { sourceGrade: text, badge: { text, caption }, verdict, gradeLabel };
}

const GRADE_A = createGrade('A', 'clean', 'Grade A');

/** Returns a clean place at the center of `area`, with one inspection that matches its grade. */
export function createPlace(
  fields: Partial<PlaceDetail> & Pick<PlaceDetail, 'id' | 'name'>,
  area: Area = NEW_YORK,
): PlaceDetail {
  const streetAddress = fields.streetAddress ?? '41 Alder Street';
  const hasHistory = area.country === 'US';
  const place: PlaceDetail = {
    areaId: area.id,
    areaName: area.name,
    country: area.country,
    category: 'restaurant',
    address: `${streetAddress}, ${area.name}`,
    streetAddress,
    neighborhoodId: area === NEW_YORK ? 'us-nyc-west-village' : null,
    neighborhoodName: area === NEW_YORK ? 'West Village' : null,
    ...area.center,
    ...GRADE_A,
    sourceScore: null,
    scoreLabel: null,
    scaleStepIndex: 0,
    status: 'open',
    inspectionDate: getDateDaysAgo(130),
    sourceRecordId: fields.id,
    notes: [],
    componentScores: null,
    hasHistory,
    hasViolations: hasHistory,
    inspections: [],
    sourceNote: hasHistory
      ? null
      : 'Inspection history and violation details are not published by this source.',
    officialUrl: `https://inspections.example/${fields.id}`,
    isOfficialUrlPlaceSpecific: true,
    updatedAt: '2027-01-10T12:00:00Z',
    ...fields,
  };
  const needsInspection = place.hasHistory && !fields.inspections;
  return needsInspection
    ? { ...place, inspections: [createInspection(place)] }
    : place;
}

export function createInspection(
  place: PlaceDetail,
  fields: Partial<Inspection> = {},
): Inspection {
  const date = fields.date ?? place.inspectionDate ?? getDateDaysAgo(30);
  return {
    id: `${place.id}-${date}`,
    placeId: place.id,
    date,
    type: 'Routine inspection',
    grade: place.sourceGrade,
    score: place.sourceScore,
    scoreLabel: place.scoreLabel,
    result: null,
    gradeLabel: place.gradeLabel,
    badge: place.badge,
    verdict: place.verdict,
    violations: place.hasViolations ? [] : null,
    ...fields,
  };
}

const goldenHeron = createPlace({
  id: 'nyc-2',
  name: 'Golden Heron Noodles',
  category: 'takeaway',
  streetAddress: '58 Alder Street',
  lat: 40.73405,
  lng: -74.0028,
  ...createGrade('B', 'mid', 'Grade B'),
  sourceScore: 21,
  scoreLabel: '21 violation points',
  scaleStepIndex: 1,
  inspectionDate: getDateDaysAgo(66),
});

/** Fictional businesses. Those in New York lie within 150 m of the fake device's default position. */
export const FIXTURE_PLACES = {
  clean: createPlace({
    id: 'nyc-1',
    name: 'Juniper & Rye',
    lat: 40.73382,
    lng: -74.00308,
    sourceScore: 9,
    scoreLabel: '9 violation points',
  }),
  mid: {
    ...goldenHeron,
    inspections: [
      createInspection(goldenHeron, {
        violations: [
          {
            code: '02G',
            description: 'Cold food was held above 41 °F.',
            critical: true,
          },
          {
            code: '10F',
            description: 'A work surface was not kept clean.',
            critical: false,
          },
        ],
      }),
      createInspection(goldenHeron, {
        date: getDateDaysAgo(430),
        grade: 'A',
        gradeLabel: 'Grade A',
        badge: GRADE_A.badge,
        verdict: 'clean',
        score: 10,
        scoreLabel: '10 violation points',
      }),
    ],
  },
  cooked: createPlace({
    id: 'nyc-3',
    name: 'Two Anchors Grill',
    streetAddress: '112 Wick Avenue',
    lat: 40.7347,
    lng: -74.0026,
    ...createGrade('C', 'cooked', 'Grade C'),
    sourceScore: 34,
    scoreLabel: '34 violation points',
    scaleStepIndex: 2,
    inspectionDate: getDateDaysAgo(22),
  }),
  gradePending: createPlace({
    id: 'nyc-4',
    name: 'Paper Moon Bakery',
    category: 'cafe',
    streetAddress: '9 Wick Avenue',
    lat: 40.7324,
    lng: -74.003,
    ...createGrade('Z', 'unrated', 'Grade pending'),
    status: 'grade_pending',
    scaleStepIndex: null,
    notes: ['The grade is not final yet.'],
  }),
  withoutCoordinates: createPlace({
    id: 'nyc-5',
    name: 'Marlow Deli',
    streetAddress: '7 Tanner Place',
    lat: null,
    lng: null,
  }),
  british: createPlace(
    {
      id: 'fsa-1',
      name: 'Olive Tree Kitchen',
      category: 'takeaway',
      streetAddress: '22 Fenn Road',
      ...createGrade('4', 'clean', 'Good', 'of 5'),
      scaleStepIndex: 4,
      inspectionDate: getDateDaysAgo(315),
      componentScores: [
        {
          label: 'Hygiene',
          value: 0,
          descriptor: 'Very good',
          verdict: 'clean',
          level: 6,
          levelCount: 6,
        },
        {
          label: 'Structure',
          value: 10,
          descriptor: 'Generally satisfactory',
          verdict: 'mid',
          level: 4,
          levelCount: 6,
        },
        {
          label: 'Management',
          value: 5,
          descriptor: 'Good',
          verdict: 'clean',
          level: 4,
          levelCount: 5,
        },
      ],
    },
    LONDON,
  ),
  awaitingInspection: createPlace(
    {
      id: 'fsa-2',
      name: 'Olive Tree Express',
      streetAddress: '6 Forge Street',
      lat: 51.514,
      ...createGrade('–', 'unrated', 'Awaiting Inspection'),
      sourceGrade: 'Awaiting Inspection',
      scaleStepIndex: null,
      inspectionDate: null,
      notes: ['This place has not had its first inspection.'],
    },
    LONDON,
  ),
  scored: createPlace(
    {
      id: 'austin-1',
      name: 'Olive Tree Cafe',
      category: 'cafe',
      streetAddress: '1800 Quarry Rd',
      ...createGrade('84', 'mid', '84 out of 100', 'of 100'),
      sourceGrade: null,
      sourceScore: 84,
      scoreLabel: '84 out of 100',
      scaleStepIndex: 1,
      hasViolations: false,
      sourceNote: 'Violation details are not published by this source.',
    },
    AUSTIN,
  ),
  conditionalPass: createPlace(
    {
      id: 'chicago-1',
      name: 'The Olive Tree',
      streetAddress: '410 W Birch St',
      ...createGrade('Pass', 'mid', 'Passed with conditions', 'cond.'),
      sourceGrade: 'Pass w/ Conditions',
      scaleStepIndex: 1,
    },
    CHICAGO,
  ),
  oldInspection: createPlace(
    {
      id: 'chicago-2',
      name: 'Olive Tree Market',
      streetAddress: '77 Canyon Blvd',
      lat: 41.8842,
      ...createGrade('Fail', 'cooked', 'Failed'),
      scaleStepIndex: 2,
      inspectionDate: '2023-06-09',
    },
    CHICAGO,
  ),
} satisfies Record<string, PlaceDetail>;
