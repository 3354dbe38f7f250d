import type { Area, BoundingBox, Verdict } from '../../src/services/api/types';

type Grading = Pick<Area, 'gradingScheme' | 'scale' | 'scoreChart'>;

function createScale(
  steps: [label: string, verdict: Verdict][],
): Area['scale'] {
  return steps.map(([label, verdict]) => ({
    label,
    verdict,
    description: `The meaning of ${label}.`,
  }));
}

const LETTER: Grading = {
  gradingScheme: 'letter',
  scale: createScale([
    ['A · 0–13', 'clean'],
    ['B · 14–27', 'mid'],
    ['C · 28+', 'cooked'],
  ]),
  scoreChart: {
    isHigherBetter: false,
    bands: [
      { minimum: 0, maximum: 13, verdict: 'clean' },
      { minimum: 14, maximum: 27, verdict: 'mid' },
      { minimum: 28, maximum: null, verdict: 'cooked' },
    ],
  },
};
const SCORE: Grading = {
  gradingScheme: 'score100',
  scale: createScale([
    ['Below 80', 'cooked'],
    ['80–89', 'mid'],
    ['90–100', 'clean'],
  ]),
  scoreChart: {
    isHigherBetter: true,
    bands: [
      { minimum: 0, maximum: 79, verdict: 'cooked' },
      { minimum: 80, maximum: 89, verdict: 'mid' },
      { minimum: 90, maximum: 100, verdict: 'clean' },
    ],
  },
};
const PASS_FAIL: Grading = {
  gradingScheme: 'passfail',
  scale: createScale([
    ['Pass', 'clean'],
    ['Conditions', 'mid'],
    ['Fail', 'cooked'],
  ]),
  scoreChart: null,
};
const TIERED: Grading = {
  gradingScheme: 'tiered',
  scale: createScale([
    ['Needs To Improve', 'cooked'],
    ['Okay', 'mid'],
    ['Good', 'clean'],
    ['Excellent', 'clean'],
  ]),
  scoreChart: null,
};
const FHRS: Grading = {
  gradingScheme: 'fhrs',
  scale: createScale([
    ['0', 'cooked'],
    ['1', 'cooked'],
    ['2', 'cooked'],
    ['3', 'mid'],
    ['4', 'clean'],
    ['5', 'clean'],
  ]),
  scoreChart: null,
};

const AREA_RADIUS_DEGREES = 0.2;

function createArea(
  id: string,
  name: string,
  lat: number,
  lng: number,
  grading: Grading,
): Area {
  const isBritish = id.startsWith('gb-');
  const bbox: BoundingBox = [
    lng - AREA_RADIUS_DEGREES,
    lat - AREA_RADIUS_DEGREES,
    lng + AREA_RADIUS_DEGREES,
    lat + AREA_RADIUS_DEGREES,
  ];
  return {
    id,
    name,
    country: isBritish ? 'GB' : 'US',
    sourceId: isBritish ? 'fsa' : id.replace('us-', ''),
    bbox,
    center: { lat, lng },
    lastRefreshedAt: '2027-01-10T12:00:00Z',
    authority: `${name} health authority`,
    attribution: `Fictional inspection data for ${name}.`,
    boundaryAttribution: `Fictional neighborhoods for ${name}.`,
    explanation: [`How ${name} grades its kitchens.`],
    ...grading,
  };
}

export const NEW_YORK = createArea(
  'us-nyc',
  'New York City',
  40.7335,
  -74.003,
  LETTER,
);
export const CHICAGO = createArea(
  'us-chicago',
  'Chicago',
  41.8837,
  -87.6289,
  PASS_FAIL,
);
export const AUSTIN = createArea(
  'us-austin',
  'Austin',
  30.2672,
  -97.7431,
  SCORE,
);
export const LONDON = createArea(
  'gb-london',
  'Greater London',
  51.5136,
  -0.1325,
  FHRS,
);

export const FIXTURE_AREAS: Area[] = [
  NEW_YORK,
  CHICAGO,
  createArea(
    'us-los-angeles',
    'Los Angeles County',
    34.0488,
    -118.2518,
    LETTER,
  ),
  createArea(
    'us-las-vegas',
    'Las Vegas and Clark County',
    36.1147,
    -115.1728,
    LETTER,
  ),
  createArea(
    'us-king-county',
    'Seattle and King County',
    47.6101,
    -122.3344,
    TIERED,
  ),
  AUSTIN,
  createArea('us-boston', 'Boston', 42.3555, -71.0605, PASS_FAIL),
  LONDON,
  createArea('gb-manchester', 'Greater Manchester', 53.4808, -2.2426, FHRS),
  createArea('gb-west-midlands', 'West Midlands', 52.4797, -1.9027, FHRS),
];
