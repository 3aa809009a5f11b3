import { planEveningAlerts } from '@/domain/reminders/evening-alerts';
import { getReminderState } from '@/domain/reminders/reminders';
import { buildAppointment, buildClient } from '../../support/factories';

const START = '2027-01-12T09:00:00.000Z';
const EARLIER_START = '2027-01-12T08:00:00.000Z';
const OTHER_DAY_START = '2027-01-11T09:00:00.000Z';
const SENT_AT = '2027-01-11T17:00:00.000Z';
const sent = { reminderStatus: 'sent', reminderSentAt: SENT_AT, reminderFor: START };
const failed = { reminderStatus: 'failed', reminderFailureCode: 'expired', reminderFor: START };

function buildStop({ client = {}, horses = [{ name: 'Ace' }], ...fields } = {}) {
  const serverFields = { reminderStatus: 'none', reminderSentAt: null, reminderFor: null };
  return {
    appointment: { ...buildAppointment('client', []), ...serverFields, ...fields },
    client: buildClient(client),
    horses,
  };
}

describe('getReminderState', () => {
  test.each([
    ['a new appointment', {}, { kind: 'ready' }],
    ['a queued text', { reminderStatus: 'queued', reminderFor: START }, { kind: 'sending' }],
    ['a sent text', sent, { kind: 'sent', sentAt: SENT_AT }],
    ['a failed text', failed, { kind: 'failed', failureCode: 'expired' }],
    ['a failure followed by a text by hand', { ...failed, remindedByHandFor: START }, { kind: 'sentByHand' }],
    ['a move to another day', { ...sent, reminderFor: OTHER_DAY_START }, { kind: 'ready' }],
    ['a move to another day after a text by hand', { remindedByHandFor: OTHER_DAY_START }, { kind: 'ready' }],
    [
      'a move within the day',
      { ...sent, reminderFor: EARLIER_START },
      { kind: 'timeChanged', statedStart: EARLIER_START },
    ],
    ['a corrected time', { ...sent, reminderFor: EARLIER_START, remindedByHandFor: START }, { kind: 'sentByHand' }],
    [
      'a move back after a correction',
      { ...sent, remindedByHandFor: EARLIER_START },
      { kind: 'timeChanged', statedStart: EARLIER_START },
    ],
    ['an opted-out client', { client: { remindersOptIn: false, phone: null } }, { kind: 'optedOut' }],
    ['an opt-out after the text', { ...sent, client: { remindersOptIn: false } }, { kind: 'sent', sentAt: SENT_AT }],
    ['no phone', { client: { phone: null } }, { kind: 'noValidNumber' }],
    ['no horses', { horses: [] }, { kind: 'noHorses' }],
  ])('for %s', (_name, fields, expected) => {
    expect(getReminderState(buildStop(fields), 'Europe/London')).toEqual(expected);
  });

  test("compares days in the account's time zone", () => {
    const stop = buildStop({ ...sent, reminderFor: '2027-01-11T20:00:00.000Z' });

    expect(getReminderState(stop, 'Pacific/Auckland').kind).toBe('timeChanged');
  });
});

describe('planEveningAlerts', () => {
  const NOW = '2027-01-11T09:00:00.000Z';
  const settings = { timeZone: 'Europe/London', eveningAlertTime: '18:00', autoReminderTime: null };
  const buildReminder = (kind, start = START) => ({ ...buildStop({ start }), state: { kind } });

  test('counts the unsent reminders of each day, on the evening before it', () => {
    const reminders = ['ready', 'failed', 'sent', 'optedOut'].map((kind) => buildReminder(kind));

    expect(
      planEveningAlerts([...reminders, buildReminder('ready', '2027-03-29T08:00:00.000Z')], settings, NOW),
    ).toEqual([
      { firesAt: '2027-01-11T18:00:00.000Z', unsentCount: 2 },
      { firesAt: '2027-03-28T17:00:00.000Z', unsentCount: 1 },
    ]);
  });

  test.each([
    ['the alert is off', { eveningAlertTime: null }, NOW],
    ['its time has passed', {}, '2027-01-11T18:00:00.000Z'],
    ['the server is still to send automatically', { autoReminderTime: '17:00' }, NOW],
  ])('plans none when %s', (_name, overrides, now) => {
    expect(planEveningAlerts([buildReminder('ready')], { ...settings, ...overrides }, now)).toEqual([]);
  });

  test('plans one for a reminder that missed automatic sending', () => {
    expect(planEveningAlerts([buildReminder('ready')], { ...settings, autoReminderTime: '07:00' }, NOW)).toHaveLength(
      1,
    );
  });
});
