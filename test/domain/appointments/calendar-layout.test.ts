import fc from 'fast-check';
import {
  getHourRange,
  getInitialMinute,
  getMovedStart,
  layOutBlocks,
  type Block,
} from '@/domain/appointments/calendar-layout';
import { addDays, getDayRange, getWeekRange, toMinuteOfDay } from '@/domain/dates';
import { fromWallClock, toWallClock } from '@/domain/time-zones';
import { buildStop } from '../../support/stops';
import { createTimeArbitrary, dateArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from '../date-arbitraries';

const LONDON = 'Europe/London';
const WEEK = getWeekRange('2027-01-12');
const workingHours = { start: '08:00', end: '18:00' };

function layOutTuesday(...slots: [time: string, durationMin: number][]) {
  const stops = slots.map(([time, durationMin]) => buildStop(`2027-01-12T${time}:00.000Z`, durationMin));
  return layOutBlocks(stops, WEEK, LONDON);
}

function layOutOne(start: string, durationMin = 60) {
  return layOutBlocks([buildStop(start, durationMin)], getWeekRange(start.slice(0, 10)), LONDON);
}

const getLanes = ({ laneIndex, laneSpan, laneCount }: Block) => [laneIndex, laneSpan, laneCount];
const getSpan = ({ dayIndex, startMinute, endMinute }: Block) => [dayIndex, startMinute, endMinute];

describe('layOutBlocks', () => {
  test('back-to-back appointments each take the full width', () => {
    expect(layOutTuesday(['09:00', 60], ['10:00', 15]).map(getLanes)).toEqual([
      [0, 1, 1],
      [0, 1, 1],
    ]);
  });

  test('a 15-minute appointment is laid out at 30 minutes', () => {
    expect(layOutTuesday(['09:00', 15]).map(getSpan)).toEqual([[1, 540, 570]]);
  });

  test('an appointment that starts under a lengthened block sits beside it', () => {
    expect(layOutTuesday(['09:00', 15], ['09:15', 60]).map(getLanes)).toEqual([
      [0, 1, 2],
      [1, 1, 2],
    ]);
  });

  test('overlapping appointments sit side by side, and a freed lane is reused', () => {
    const blocks = layOutTuesday(['09:00', 60], ['09:30', 120], ['10:00', 60]);
    expect(blocks.map(getLanes)).toEqual([
      [0, 1, 2],
      [1, 1, 2],
      [0, 1, 2],
    ]);
  });

  test('a block widens over the free lanes to its right', () => {
    const blocks = layOutTuesday(['09:00', 180], ['09:00', 60], ['09:00', 30], ['11:00', 60]);
    expect(getLanes(blocks[3]!)).toEqual([1, 2, 3]);
  });

  test('an appointment that crosses midnight has a block on each date', () => {
    expect(layOutTuesday(['23:00', 150]).map(getSpan)).toEqual([
      [1, 1380, 1440],
      [2, 0, 90],
    ]);
  });

  test('an appointment that ends at midnight has one block', () => {
    expect(layOutTuesday(['23:00', 60]).map(getSpan)).toEqual([[1, 1380, 1440]]);
  });

  test('a block is positioned by wall-clock time on the day the clocks go forward', () => {
    expect(layOutOne('2027-03-28T08:00:00.000Z').map(getSpan)).toEqual([[6, 540, 600]]);
  });

  test('an appointment inside the repeated hour keeps a visible block', () => {
    expect(layOutOne('2027-10-31T00:45:00.000Z', 30).map(getSpan)).toEqual([[6, 105, 135]]);
  });

  test('every appointment is drawn inside the hour range, and no block covers another', () => {
    const slotArbitrary = fc.tuple(fc.nat(1), createTimeArbitrary(), fc.integer({ min: 15, max: 480 }));
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        dateArbitrary,
        fc.array(slotArbitrary, { maxLength: 14 }),
        (timeZone, date, slots) => {
          const stops = slots.map(([dayOffset, time, durationMin]) =>
            buildStop(fromWallClock({ date: addDays(date, dayOffset), time }, timeZone), durationMin),
          );
          const blocks = layOutBlocks(stops, { firstDate: date, lastDate: addDays(date, 2) }, timeZone);
          const { startHour, endHour } = getHourRange(workingHours, blocks);
          const isInside = (block: Block) =>
            startHour * 60 <= block.startMinute &&
            block.startMinute < block.endMinute &&
            block.endMinute <= endHour * 60 &&
            block.laneSpan >= 1 &&
            block.laneIndex + block.laneSpan <= block.laneCount;
          const isLeftOf = (first: Block, second: Block) =>
            (first.laneIndex + first.laneSpan) * second.laneCount <= second.laneIndex * first.laneCount;
          const isBefore = (first: Block, second: Block) =>
            first.dayIndex < second.dayIndex || first.endMinute <= second.startMinute;
          const isCovered = (first: Block, index: number) =>
            blocks
              .slice(index + 1)
              .some((second) => !isBefore(first, second) && !isLeftOf(first, second) && !isLeftOf(second, first));

          expect(blocks.filter((block) => !block.isContinuation)).toHaveLength(stops.length);
          expect(blocks.filter((block) => !isInside(block))).toEqual([]);
          expect(blocks.filter(isCovered)).toEqual([]);
          expect(endHour).toBeLessThanOrEqual(24);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getHourRange', () => {
  test('is the working hours when every appointment fits', () => {
    expect(getHourRange(workingHours, layOutTuesday(['09:00', 60]))).toEqual({ startHour: 8, endHour: 18 });
  });

  test('stretches to whole hours around earlier and later appointments', () => {
    const blocks = layOutTuesday(['06:45', 30], ['19:00', 75]);
    expect(getHourRange(workingHours, blocks)).toEqual({ startHour: 6, endHour: 21 });
  });

  test('extends a short working day to ten hours within the day', () => {
    expect(getHourRange({ start: '17:00', end: '21:00' }, [])).toEqual({ startHour: 14, endHour: 24 });
  });
});

describe('getInitialMinute', () => {
  const input = {
    blocks: [],
    range: WEEK,
    workingHours,
    now: { date: '2027-01-01', time: '16:00' },
    visibleMinuteCount: 300,
  };

  test('skips the night hours of an appointment that continues from the day before', () => {
    expect(getInitialMinute({ ...input, blocks: layOutTuesday(['07:30', 30], ['23:00', 120]) })).toBe(420);
  });

  test('keeps the now line in view', () => {
    expect(getInitialMinute({ ...input, now: { date: '2027-01-12', time: '16:00' } })).toBe(780);
  });

  test('is the start of work once the working day is over', () => {
    expect(getInitialMinute({ ...input, now: { date: '2027-01-12', time: '20:00' } })).toBe(480);
  });
});

describe('getMovedStart', () => {
  test('09:00 stays 09:00 across a clock change', () => {
    const [block] = layOutOne('2027-03-26T09:00:00.000Z');
    expect(getMovedStart(block!, { date: '2027-03-28', startMinute: 540 }, LONDON)).toBe('2027-03-28T08:00:00.000Z');
  });

  test('moving the part after midnight moves the whole appointment', () => {
    const [, continuation] = layOutTuesday(['23:00', 120]);
    expect(getMovedStart(continuation!, { date: '2027-01-15', startMinute: 30 }, LONDON)).toBe(
      '2027-01-14T23:30:00.000Z',
    );
  });

  test('a block dropped where it was keeps its start in the repeated hour', () => {
    const [block] = layOutOne('2027-10-31T01:30:00.000Z');
    expect(getMovedStart(block!, block!, LONDON)).toBe('2027-10-31T01:30:00.000Z');
  });

  test('a daytime drop starts at the wall-clock time of its target', () => {
    const wallClockArbitrary = fc.record({ date: dateArbitrary, time: createTimeArbitrary(5, 21) });
    fc.assert(
      fc.property(timeZoneArbitrary, wallClockArbitrary, wallClockArbitrary, (timeZone, origin, target) => {
        const [block] = layOutBlocks([buildStop(fromWallClock(origin, timeZone))], getDayRange(origin.date), timeZone);
        const start = getMovedStart(block!, { date: target.date, startMinute: toMinuteOfDay(target.time) }, timeZone);
        expect(toWallClock(start, timeZone)).toEqual(target);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
