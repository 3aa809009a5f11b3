import { readFileSync } from 'node:fs';
import { addDays } from '@/domain/dates';
import type { Account } from '../dev/api-client';
import {
  buildAppointment,
  buildClient,
  buildHorse,
  buildPhoto,
  buildShoeConfig,
  buildVisit,
} from '../test/support/factories';
import { expect, expireEntitlement, pullRecords, pushRecords, test } from './support';
import { createCrawler } from './support/crawler';
import { pushDeleteOp } from './support/deletions';
import { getDateFromToday } from './support/visit-steps';

const PROMPT_TITLE = 'Subscribe to make changes';

/** These change the account or the session, which a lapsed farrier may do. */
const ACCOUNT_VIEW_PATTERN = /^(Subscription|ChangePassword|DeleteAccount|Settings: Sign out)/;

/** The tab bar's own route, and a route that opens only after a write. */
const UNREACHABLE_ROUTES = ['Tabs', 'NextAppointment'];

/** Leaves out the group of editing routes, which open the prompt instead of their screen. */
function listUngatedRouteNames(): string[] {
  const source = ['Stack', 'Tab'].map((kind) => readFileSync(`src/app/${kind}Navigator.tsx`, 'utf8')).join();
  const ungatedSource = source.replace(/<SubscriptionGate>.*?<\/Stack.Group>/gs, '');
  return [...ungatedSource.matchAll(/\bname="(\w+)"/g)].map(([, name]) => name!);
}

function buildPractice() {
  const today = getDateFromToday(0);
  const client = buildClient({ phone: '+447700900123', remindersOptIn: true });
  const horse = buildHorse(client.id);
  const visits = [-120, -60].map((dayCount) => buildVisit(horse.id, { date: addDays(today, dayCount) }));
  const starts = [-1, 0, 1].map((dayCount) => `${addDays(today, dayCount)}T12:00:00.000Z`);
  return {
    client: [client],
    horse: [horse],
    shoeConfig: [buildShoeConfig(horse.id)],
    appointment: starts.map((start) => buildAppointment(client.id, [horse.id], { start })),
    visit: visits,
    photo: [buildPhoto(), ...visits.map(({ id }) => buildPhoto({ horseId: horse.id, visitId: id, section: 'LF' }))],
  };
}

/** The delete names no base version, so it fills both Recently deleted and Replaced edits. */
async function pushDeletedClient(account: Account) {
  const client = buildClient({ name: 'Tom Aldous' });
  await pushRecords(account, { client: [client] });
  await pushDeleteOp(account, 'client', client.id, null);
}

test.use({ reducedMotion: 'reduce' });

test('a lapsed farrier reaches every screen, and no control starts an edit', async ({
  account,
  consoleGuard,
  openDevice,
}) => {
  test.setTimeout(600_000);
  consoleGuard.allowMessage(/Reduced motion setting is enabled/);
  await pushRecords(account, buildPractice());
  const page = await openDevice();
  await pushDeletedClient(account);
  await expireEntitlement(account);
  const expectedRecords = await pullRecords(account);
  await expect(page.getByText('Trial ended. View only.')).toBeVisible();
  const crawler = createCrawler(page);
  const visitedRouteNames = new Set<string>();
  const promptPaths: string[] = [];
  const editablePaths: string[] = [];

  for (const tabName of await page.getByRole('tab').allInnerTexts()) {
    await crawler.crawlTab({
      tabName,
      visitView({ name, headings, textFieldNames }, path) {
        visitedRouteNames.add(name.split(':')[0]!);
        if (ACCOUNT_VIEW_PATTERN.test(name)) return false;
        if (textFieldNames.length > 0) editablePaths.push(path.join(' > '));
        if (headings.includes(PROMPT_TITLE)) promptPaths.push(path.join(' > '));
        return !headings.includes(PROMPT_TITLE);
      },
    });
  }

  expect(editablePaths).toEqual([]);
  const expectedRouteNames = listUngatedRouteNames().filter((name) => !UNREACHABLE_ROUTES.includes(name));
  expect(visitedRouteNames).toEqual(new Set(expectedRouteNames));
  expect(promptPaths).toContain('Clients > Add client');
  expect(await pullRecords(account)).toEqual(expectedRecords);
});
