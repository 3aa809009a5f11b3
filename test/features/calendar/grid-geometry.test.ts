import { findFrameIndex, getDropTarget, getEdgeScrollVelocity } from '@/features/calendar/grid-geometry';

/** One point is one minute. */
const metrics = { startHour: 8, endHour: 18, gutterWidth: 28, dayWidth: 50, dayCount: 7, hourHeight: 60, fontScale: 1 };

describe('a 09:10 block grabbed at 09:30', () => {
  test.each([
    ['keeps its time when it moves sideways', { x: 175, y: 95 }, { dayIndex: 3, startMinute: 550 }],
    ['snaps to the nearest quarter of an hour', { x: 25, y: 128 }, { dayIndex: 0, startMinute: 585 }],
    ['stops at the first day and hour', { x: -20, y: -100 }, { dayIndex: 0, startMinute: 480 }],
    ['stops at the last day and step', { x: 400, y: 900 }, { dayIndex: 6, startMinute: 1065 }],
  ])('%s', (_, point, expected) => {
    expect(getDropTarget(point, 550, 570, metrics)).toEqual(expected);
  });
});

describe('findFrameIndex', () => {
  const frames = [
    { left: 0, top: 0, width: 50, height: 15 },
    { left: 0, top: 15, width: 50, height: 15 },
  ];

  test.each([
    ['prefers the frame under the point to one within the hit slop', 17, 1],
    ['finds a frame within the hit slop', 35, 1],
    ['finds nothing further away', 40, -1],
  ])('%s', (_, y, expected) => {
    expect(findFrameIndex(frames, { x: 10, y })).toBe(expected);
  });
});

test.each([
  [-50, -0.6],
  [28, -0.3],
  [250, 0],
  [472, 0.3],
  [900, 0.6],
])('a pointer at %d in a 500-point viewport scrolls at %d points per millisecond', (y, expected) => {
  expect(getEdgeScrollVelocity(y, 500)).toBeCloseTo(expected);
});
