import * as fc from 'fast-check';

import {
  getLabelLeft,
  LABEL_GAP,
  layOutLabels,
  projectOffset,
} from './labelLayout';

const VIEWPORT = { width: 390, height: 500, fieldOfViewDegrees: 60 };
const PROPERTY_OPTIONS = { seed: 15, numRuns: 500 };

const createCandidate = (id, bearingDegrees, distanceMeters = 50) => ({
  id,
  bearingDegrees,
  distanceMeters,
  height: 53,
});
const createSharedPoint = count =>
  Array.from({ length: count }, (_, index) =>
    createCandidate(`stall-${index}`, 0),
  );
const getIds = items => items.map(item => item.id);

test.each([
  [30, 0, true],
  [31, 0, false],
  [330, 0, true],
  [329, 0, false],
  [10, 350, true],
  [180, 0, false],
])('bearing %d at heading %d has a label: %s', (bearing, heading, expected) => {
  const { placements } = layOutLabels(
    [createCandidate('place', bearing)],
    heading,
    VIEWPORT,
    [],
  );
  expect(placements.length === 1).toBe(expected);
});

test('a heading that oscillates at the edge adds a label once and removes it once', () => {
  const candidates = [createCandidate('place', 30)];
  let placements = [];
  const labelCounts = [-1, 0.5, -1, 0.5, -1.5, -3, -1.5, -3].map(heading => {
    ({ placements } = layOutLabels(candidates, heading, VIEWPORT, placements));
    return placements.length;
  });
  expect(labelCounts).toEqual([0, 1, 1, 1, 1, 0, 0, 0]);
});

test('places out of view count toward the shorter turn', () => {
  const candidates = [10, 60, 175, 185].map(bearing =>
    createCandidate(String(bearing), bearing),
  );
  expect(layOutLabels(candidates, 0, VIEWPORT, [])).toMatchObject({
    inViewCount: 1,
    rightCount: 2,
    leftCount: 1,
  });
});

test('places on one point each get their own label', () => {
  const { placements } = layOutLabels(createSharedPoint(7), 0, VIEWPORT, []);
  expect(new Set(placements.map(({ top }) => top)).size).toBe(7);
});

test('no more than 15 labels are placed, and the rest still count as in view', () => {
  const layout = layOutLabels(
    createSharedPoint(20),
    0,
    { ...VIEWPORT, height: 2000 },
    [],
  );
  expect(layout.placements).toHaveLength(15);
  expect(layout.inViewCount).toBe(20);
});

test.each([
  [0, 195],
  [-30, 0],
  [30, 390],
  [15, 285.5],
  [170, 390],
])('an offset of %d° projects to x = %d', (offset, expected) => {
  expect(projectOffset(offset, VIEWPORT)).toBeCloseTo(expected, 1);
});

describe('for any scene', () => {
  const numberBetween = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
  const viewports = fc.record({
    width: fc.integer({ min: 320, max: 500 }),
    height: fc.integer({ min: 0, max: 1200 }),
    fieldOfViewDegrees: numberBetween(25, 60),
  });
  const candidateLists = fc
    .array(
      fc.record({
        bearingDegrees: numberBetween(0, 360),
        distanceMeters: numberBetween(5, 160),
        height: fc.integer({ min: 53, max: 130 }),
      }),
      { maxLength: 200, size: 'max' },
    )
    .map(list =>
      list
        .map((fields, index) => ({ ...fields, id: String(index) }))
        .sort((first, second) => first.distanceMeters - second.distanceMeters),
    );

  function assertForAllScenes(checkScene) {
    const property = fc.property(
      candidateLists,
      numberBetween(-360, 360),
      viewports,
      (candidates, heading, viewport) => {
        const layout = layOutLabels(candidates, heading, viewport, []);
        const labels = layout.placements.map(({ id, top }) => ({
          ...candidates.find(candidate => candidate.id === id),
          top,
        }));
        checkScene({ candidates, heading, viewport, layout, labels });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('each label lies wholly above the nearer one and inside the viewport', () =>
    assertForAllScenes(({ labels, viewport }) =>
      labels.forEach((label, index) => {
        const lowerBound = labels[index - 1]?.top ?? viewport.height;
        expect(label.top + label.height + LABEL_GAP).toBeLessThanOrEqual(
          lowerBound,
        );
        expect(label.top).toBeGreaterThanOrEqual(0);
      }),
    ));

  test('the labels are the nearest places in view, as many as fit', () =>
    assertForAllScenes(({ candidates, heading, viewport, layout, labels }) => {
      const cosine = degrees => Math.cos((degrees * Math.PI) / 180);
      const candidatesInView = candidates.filter(
        ({ bearingDegrees }) =>
          cosine(bearingDegrees - heading) >=
          cosine(viewport.fieldOfViewDegrees / 2),
      );
      const isFitting = count =>
        count <= 15 &&
        candidatesInView
          .slice(0, count)
          .reduce((sum, { height }) => sum + height + LABEL_GAP, 0) <=
          viewport.height;
      // Rounding decides a place that is exactly on an edge.
      fc.pre(
        candidates.every(
          ({ bearingDegrees }) =>
            Math.abs(
              cosine(bearingDegrees - heading) -
                cosine(viewport.fieldOfViewDegrees / 2),
            ) > 1e-9,
        ),
      );
      expect(layout.inViewCount).toBe(candidatesInView.length);
      expect(getIds(labels)).toEqual(
        getIds(candidatesInView.filter((_, index) => isFitting(index + 1))),
      );
    }));

  test('a turn that keeps the set of labels keeps their placements', () =>
    assertForAllScenes(
      ({ candidates, heading, viewport, layout: { placements } }) => {
        const turned = layOutLabels(
          candidates,
          heading + 0.5,
          viewport,
          placements,
        ).placements;
        fc.pre(getIds(turned).join() === getIds(placements).join());
        expect(turned).toEqual(placements);
      },
    ));

  test('a label stays between the side edges at any offset', () => {
    const property = fc.property(
      viewports,
      numberBetween(-180, 180),
      numberBetween(100, 304),
      (viewport, offset, width) => {
        const left = getLabelLeft(
          projectOffset(offset, viewport),
          width,
          viewport.width,
        );
        expect(left).toBeGreaterThanOrEqual(0);
        expect(left + width).toBeLessThanOrEqual(viewport.width);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
