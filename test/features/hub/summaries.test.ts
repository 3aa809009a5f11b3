import { summarizeLoadout, summarizeReminders } from '@/features/hub/summaries';

const NO_REMINDERS = { readyCount: 0, sendingCount: 0, sentCount: 0, attentionCount: 0, optedOutCount: 0 };

test.each([
  [{}, 'Nothing booked tomorrow'],
  [{ optedOutCount: 2 }, 'None to send'],
  [{ readyCount: 2, sentCount: 1, attentionCount: 1 }, '2 ready to send · 1 sent · 1 needs a look'],
])('reminders %j read "%s"', (counts, expectedSummary) => {
  expect(summarizeReminders({ ...NO_REMINDERS, ...counts })).toBe(expectedSummary);
});

test('the loadout summary names the two largest shoe lines', () => {
  const summary = summarizeLoadout({
    horseCount: 6,
    lines: [
      { kind: 'shoe', name: 'Steel 0', quantity: 2 },
      { kind: 'shoe', name: 'Steel 1', quantity: 8 },
      { kind: 'shoe', name: 'Steel 2', quantity: 12 },
      { kind: 'fitting', name: 'Studs', quantity: 16 },
    ],
  });

  expect(summary).toBe('Steel 2 × 12, Steel 1 × 8, 2 more');
});

test('the loadout summary counts horses that need no shoes', () => {
  expect(summarizeLoadout({ horseCount: 1, lines: [] })).toBe('1 horse, no shoes listed');
});
