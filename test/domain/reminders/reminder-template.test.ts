import { isPossiblePhone } from '@/domain/clients/phone';
import { findUnknownPlaceholder, renderReminder } from '@/domain/reminders/reminder-template';
import { measureSms } from '@/domain/reminders/sms-segments';
import { createFormatter } from '@/shared/format/formatter';
import { is24HourRegion } from '@/shared/format/regions';
import cases from '../../fixtures/reminder-cases.json';

describe('the cases that the server also passes', () => {
  test.each(cases.templates)('renders $name', ({ template, start, timeZone, regionCode, expected, ...names }) => {
    const time = createFormatter({ timeZone, regionCode, today: '2027-01-11' }).formatTime(start);

    expect(renderReminder(template, { ...names, time })).toBe(expected);
  });

  test('uses the 12-hour clock in the listed regions only', () => {
    const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
    const regionCodes = letters.flatMap((first) => letters.map((second) => first + second));

    expect(regionCodes.filter((code) => !is24HourRegion(code)).join(' ')).toBe(cases.twelveHourRegions);
  });

  test.each(cases.phones)('$phone is possible: $isPossible', ({ phone, isPossible }) => {
    expect(isPossiblePhone(phone)).toBe(isPossible);
  });
});

test.each([
  ['Hi {client}, {time}, {horses}', null],
  ['See you {date}', '{date}'],
  ['Hi {Client}', '{Client}'],
  ['Hi { client }', '{ client }'],
  ['Hi {client, at {time}', '{client'],
  ['Hi client}', 'client}'],
])('the unknown placeholder in "%s" is %s', (template, expected) => {
  expect(findUnknownPlaceholder(template)).toBe(expected);
});

describe('measureSms', () => {
  test.each([
    ['160 GSM characters', 'é'.repeat(160), 1],
    ['161 GSM characters', 'a'.repeat(161), 2],
    ['306 GSM characters', 'a'.repeat(306), 2],
    ['307 GSM characters', 'a'.repeat(307), 3],
    ['81 extended characters', '€'.repeat(81), 2],
    ['an escape sequence at a boundary', `${'a'.repeat(152)}€${'a'.repeat(152)}`, 3],
    ['70 UCS-2 characters', 'â'.repeat(70), 1],
    ['71 UCS-2 characters', 'â'.repeat(71), 2],
    ['36 surrogate pairs', '🐴'.repeat(36), 2],
  ])('counts the segments of %s', (_name, text, expected) => {
    expect(measureSms(text).segmentCount).toBe(expected);
  });

  test('names the character that forces UCS-2', () => {
    expect(measureSms('Hi Siân 🐴').nonGsmCharacter).toBe('â');
  });
});
