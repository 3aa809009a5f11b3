import { buildMarkupShapes } from '@/domain/photos/markup-shapes';
import type { Photo, Stroke } from '@/domain/records';

function buildShapes(tool: Stroke['tool'], coordinates: number[][], { text = '', rotationDegrees = 0 } = {}) {
  const stroke: Stroke = { tool, colour: 'red', text, points: coordinates.map(([x, y]) => ({ x: x!, y: y! })) };
  return buildMarkupShapes({
    width: 500,
    height: 1000,
    rotationDegrees: rotationDegrees as Photo['rotationDegrees'],
    markup: [stroke],
  });
}

test.each([
  [0, 'M100 400h0.1'],
  [90, 'M1600 100h0.1'],
  [180, 'M900 1600h0.1'],
  [270, 'M400 900h0.1'],
])('a point follows a rotation of %i degrees', (rotationDegrees, pathData) => {
  expect(buildShapes('pen', [[0.1, 0.2]], { rotationDegrees }).lines).toEqual([{ colour: 'red', pathData }]);
});

test('a circle is the ellipse inside its two corners', () => {
  const { lines } = buildShapes('circle', [
    [0.2, 0.1],
    [0.6, 0.4],
  ]);

  expect(lines[0]?.pathData).toBe('M200 500A200 300 0 1 0 600 500A200 300 0 1 0 200 500Z');
});

test('an arrowhead is at the second point', () => {
  const { lines } = buildShapes('arrow', [
    [0.1, 0.5],
    [0.5, 0.5],
  ]);

  expect(lines[0]?.pathData).toBe('M100 1000L500 1000M448 1030L500 1000L448 970');
});

test('a label moves with a rotated photo but stays horizontal', () => {
  const { box, anchor } = buildShapes('text', [[0.5, 0.25]], { text: 'Toe crack', rotationDegrees: 90 }).labels[0]!;

  expect([anchor.x, box.y + box.height / 2]).toEqual([1500, 500]);
  expect(box.width).toBeGreaterThan(3 * box.height);
});

test('a wide label at a corner shrinks and moves to stay on the photo', () => {
  const { box } = buildShapes('text', [[1, 1]], { text: 'W'.repeat(40) }).labels[0]!;

  expect([box.x, box.x + box.width, box.y + box.height].map((value) => Math.abs(Math.round(value)))).toEqual([
    0, 1000, 2000,
  ]);
});

test('a label with no point is not drawn', () => {
  expect(buildShapes('text', [], { text: 'Flare' }).labels).toEqual([]);
});
