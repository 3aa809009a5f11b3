import { layOutBlocks } from '@/domain/appointments/calendar-layout';
import { getDayRange } from '@/domain/dates';
import { findFrameIndex, getDropTarget, getEdgeScrollVelocity, getTouchFrame } from '@/features/calendar/grid-geometry';
import { buildStop } from '../../support/stops';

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
    ['finds the frame under the point', 17, 1],
    ['finds nothing outside every frame', 35, -1],
  ])('%s', (_, y, expected) => {
    expect(findFrameIndex(frames, { x: 10, y })).toBe(expected);
  });
});

describe('getTouchFrame of a 30-minute block', () => {
  test.each([
    ['extends equally above and below', '09:00', [], { top: 51, height: 48 }],
    ['extends below at the top of the grid', '08:00', [], { top: 0, height: 48 }],
    ['extends above when another block follows', '09:00', ['09:30'], { top: 42, height: 48 }],
    ['takes half of a gap', '09:00', ['08:30', '09:40'], { top: 60, height: 35 }],
  ])('%s', (_, time, otherTimes, expected) => {
    const stops = [time, ...otherTimes].map((startTime) => buildStop(`2027-01-12T${startTime}:00.000Z`, 30));
    const blocks = layOutBlocks(stops, getDayRange('2027-01-12'), 'Europe/London');
    const block = blocks.find(({ stop }) => stop === stops[0]);

    expect(getTouchFrame(block, blocks, metrics)).toMatchObject({
      top: expect.closeTo(expected.top),
      height: expect.closeTo(expected.height),
    });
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
