import { formatLineLabel } from '@/domain/loadout/loadout-lines';
import type { ReminderCounts } from '@/domain/reminders/reminders';
import { formatCount, joinDetails } from '@/shared/format';
import type { LoadoutSummary } from '@/storage/planning/loadout-summary';

const NAMED_LINE_COUNT = 2;

/** Returns "2 ready to send · 1 sent · 1 needs a look". */
export function summarizeReminders(counts: ReminderCounts): string {
  const { readyCount, sendingCount, sentCount, attentionCount, optedOutCount } = counts;
  const summary = joinDetails([
    readyCount > 0 && `${readyCount} ready to send`,
    sendingCount > 0 && `${sendingCount} sending`,
    sentCount > 0 && `${sentCount} sent`,
    attentionCount > 0 && formatCount(attentionCount, 'needs a look', 'need a look'),
  ]);
  return summary || (optedOutCount > 0 ? 'None to send' : 'Nothing booked tomorrow');
}

/** Names the largest shoe lines and counts the other lines: "Steel 1 × 12, Steel 2 × 8, 3 more". */
export function summarizeLoadout({ horseCount, lines }: LoadoutSummary): string {
  if (horseCount === 0) return 'Nothing booked yet';
  if (lines.length === 0) return `${formatCount(horseCount, 'horse')}, no shoes listed`;
  const shoeLines = lines.filter(({ kind }) => kind === 'shoe').sort((a, b) => b.quantity - a.quantity);
  const labels = shoeLines.slice(0, NAMED_LINE_COUNT).map(formatLineLabel);
  const otherCount = lines.length - labels.length;
  return [...labels, ...(otherCount > 0 ? [`${otherCount} more`] : [])].join(', ');
}
