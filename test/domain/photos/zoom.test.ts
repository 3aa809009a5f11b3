import { clampZoom, toContentFraction, zoomAround } from '@/domain/photos/zoom';

const bounds = { frame: { width: 400, height: 800 }, content: { width: 400, height: 500 } };
const unzoomed = { scale: 1, x: 0, y: 0 };

test('the content under the focus stays under it', () => {
  const focus = { x: 100, y: 450 };

  const zoom = zoomAround(unzoomed, focus, 4, bounds);

  expect(toContentFraction(focus, zoom, bounds)).toEqual({ x: 0.25, y: 0.6 });
});

test.each([
  [0.5, 1],
  [20, 6],
])('a requested scale of %d becomes %d', (requestedScale, expectedScale) => {
  expect(zoomAround(unzoomed, { x: 0, y: 0 }, requestedScale, bounds).scale).toBe(expectedScale);
});

test('content stops at its edge, and stays centred on an axis where it fits', () => {
  expect(clampZoom({ scale: 1.5, x: -900, y: 900 }, bounds)).toEqual({ scale: 1.5, x: -100, y: 0 });
});
