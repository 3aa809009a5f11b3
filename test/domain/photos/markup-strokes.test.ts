import { createStroke, mergeStrokes } from '@/domain/photos/markup-strokes';
import type { Stroke } from '@/domain/records';

const photo = { width: 500, height: 1000, rotationDegrees: 0 } as const;

function buildStroke(tool: Stroke['tool'], ...coordinates: number[][]): Stroke {
  return { tool, colour: 'red', text: null, points: coordinates.map(([x, y]) => ({ x: x!, y: y! })) };
}

test('a pen stroke keeps only its corners', () => {
  const drawn = buildStroke('pen', [0, 0], [250, 0.2], [500, 0], [500, 500], [500, 1000]);

  expect(createStroke(drawn, photo)).toEqual(buildStroke('pen', [0, 0], [0.5, 0], [0.5, 0.5]));
});

test('a closed pen loop keeps its shape', () => {
  const drawn = buildStroke('pen', [0, 0], [500, 0], [500, 1000], [0, 0]);

  expect(createStroke(drawn, photo)?.points).toHaveLength(4);
});

test('a very long pen stroke is simplified to at most 1,000 points', () => {
  const spiral = Array.from({ length: 2000 }, (_, step) => [
    500 + (step / 5) * Math.cos(step / 5),
    1000 + (step / 5) * Math.sin(step / 5),
  ]);

  const pointCount = createStroke(buildStroke('pen', ...spiral), photo)?.points.length;

  expect(pointCount).toBeLessThanOrEqual(1000);
  expect(pointCount).toBeGreaterThan(400);
});

test('coordinates are clamped to the photo and rounded to four decimals', () => {
  const drawn = buildStroke('arrow', [123.456, -40], [500, 500], [1200, 666.666]);

  expect(createStroke(drawn, photo)).toEqual(buildStroke('arrow', [0.1235, 0], [1, 0.3333]));
});

test('a stroke on a rotated photo is stored in unrotated coordinates', () => {
  const stroke = createStroke(buildStroke('pen', [1600, 100]), { ...photo, rotationDegrees: 90 });

  expect(stroke?.points).toEqual([{ x: 0.1, y: 0.2 }]);
});

test.each(['arrow', 'circle'] as const)('a tap makes no %s', (tool) => {
  expect(createStroke(buildStroke(tool, [100, 100], [102, 102]), photo)).toBeNull();
});

test('saving keeps a stroke that another device added, and not one that was removed here', () => {
  const [removed, addedHere, addedElsewhere] = [0.1, 0.2, 0.3].map((x) => buildStroke('pen', [x, 0]));

  expect(mergeStrokes([removed!], [addedHere!], [{ ...removed! }, addedElsewhere!])).toEqual([
    addedHere,
    addedElsewhere,
  ]);
});
