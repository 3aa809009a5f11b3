import { expect, type Page } from '@playwright/test';
import { expireEntitlement, listEmails, pushRecords, type Account } from '../../dev/api-client';
import { SAMPLE_PRACTICE_SIZE } from '../../dev/seed/practice';
import { seedPractice } from '../../dev/seed/seed-practice';
import { buildClient } from '../../test/support/factories';
import { openCalendar, selectView } from './calendar';
import { fillField, openClientsTab, pressButton } from './client-steps';
import { setAirplaneMode } from './device-controls';
import { buildFile, chooseFile, openImport } from './imports';
import { takeQuickPhotos } from './photos';
import { openSetting, openSubscription, signIn, signOut } from './settings';
import { getTimelineRows, openHorse } from './visit-steps';

/** Called on each screen or sheet of a tour. */
export type InspectScreen = (screenName: string) => Promise<void>;

type VisitScreens = (page: Page, account: Account, inspectScreen: InspectScreen) => Promise<void>;

interface Tour {
  /** Starts on the page that `startTour` returns. */
  visitScreens: VisitScreens;
  needsPractice: boolean;
}

/** Opens the Hub of `account`. The sample practice gets few photos, since their uploads take most of the time. */
export async function startTour(tour: Tour, account: Account, openDevice: () => Promise<Page>): Promise<Page> {
  if (tour.needsPractice) await seedPractice(account, { ...SAMPLE_PRACTICE_SIZE, photoCount: 20 });
  return openDevice();
}

function pressFirstButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function dismissSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 5, y: 5 } });
}

const tourPlanning: VisitScreens = async (page, _account, inspectScreen) => {
  await inspectScreen('hub');
  await pressFirstButton(page, /^Overdue/);
  await inspectScreen('overdue');
  await pressFirstButton(page, /^Book /);
  await inspectScreen('appointment-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Rest of week');
  await inspectScreen('rest-of-week');
  await pressFirstButton(page, /Sophie Whitlock/);
  await inspectScreen('appointment');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressFirstButton(page, /^Tomorrow's reminders/);
  await inspectScreen('reminders');
  await pressButton(page, 'Template');
  await inspectScreen('reminder-template');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openCalendar(page);
  for (const viewName of ['Day', 'Week', 'Month'] as const) {
    await selectView(page, viewName);
    await inspectScreen(`calendar-${viewName.toLowerCase()}`);
  }
  await page.getByRole('tab', { name: 'Loadout' }).click();
  await inspectScreen('loadout');
};

const tourRecords: VisitScreens = async (page, _account, inspectScreen) => {
  await openClientsTab(page);
  await inspectScreen('clients');
  await openHorse(page, 'Hannah Price', 'Bramble');
  await inspectScreen('horse');
  await pressFirstButton(page, /^Shoes,/);
  await inspectScreen('shoe-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log visit');
  await inspectScreen('log-visit');
  await pressFirstButton(page, /^Left fore work/);
  await inspectScreen('work-sheet');
  await dismissSheet(page);
  await pressButton(page, 'Close');
  await getTimelineRows(page).first().click();
  await inspectScreen('visit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await inspectScreen('horse-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await inspectScreen('client');
  await pressButton(page, 'Delete client');
  await inspectScreen('delete-sheet');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await inspectScreen('client-form');
};

const tourPhotos: VisitScreens = async (page, _account, inspectScreen) => {
  await takeQuickPhotos(page, 1, 'LF');
  await inspectScreen('capture');
  await pressFirstButton(page, /^Review /);
  await inspectScreen('tray');
  await pressFirstButton(page, /^Assign/);
  await inspectScreen('assign-sheet');
  await dismissSheet(page);
  await pressButton(page, 'Back');
  await openHorse(page, 'Hannah Price', 'Bramble');
  await pressButton(page, 'Compare');
  await inspectScreen('compare');
  await page.getByRole('radio', { name: 'Slider' }).click();
  await inspectScreen('compare-slider');
  await pressButton(page, 'Back');
  await pressButton(page, 'Hoof gallery');
  await inspectScreen('hoof-gallery');
  await pressFirstButton(page, /^Photo, Left fore/);
  await inspectScreen('viewer');
  await pressButton(page, 'Mark up');
  await inspectScreen('markup');
};

const SETTINGS_SCREENS = [
  { screenName: 'equipment', rowName: /^Equipment/ },
  { screenName: 'sync', rowName: /^Sync$/ },
  { screenName: 'recently-deleted', rowName: /^Recently deleted/ },
  { screenName: 'import', rowName: /^Import/ },
  { screenName: 'export', rowName: /^Export/ },
  { screenName: 'password', rowName: /^Change password/ },
  { screenName: 'privacy', rowName: /^Privacy/ },
  { screenName: 'delete-account', rowName: /^Delete account/ },
];

const tourSettings: VisitScreens = async (page, _account, inspectScreen) => {
  await openSubscription(page);
  await inspectScreen('subscription');
  await pressButton(page, 'Back');
  await inspectScreen('settings');
  for (const { screenName, rowName } of SETTINGS_SCREENS) {
    await openSetting(page, rowName);
    await inspectScreen(screenName);
    await pressFirstButton(page, /^(Back|Close)$/);
  }
  await openSetting(page, /^Country/);
  await inspectScreen('country-sheet');
};

const SHEET_WITH_PROBLEMS = `Client,Phone,Horse,Interval,Last shod
Jo Shaw,07700 900123,Dolly,6,03/04/2026
Mia Kerr,7.7009E+09,Milo,when she rings,spring
,07700 900199,,6,
`;

const tourImport: VisitScreens = async (page, _account, inspectScreen) => {
  await openImport(page);
  await chooseFile(page, buildFile('Horses.csv', ''));
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
  await inspectScreen('import-refused');
  await chooseFile(page, buildFile('Horses.csv', SHEET_WITH_PROBLEMS), 'Choose another file');
  for (const name of ['Clients', 'Problems', 'Columns']) {
    await page.getByRole('radio', { name }).click();
    await inspectScreen(`import-${name.toLowerCase()}`);
  }
  await pressFirstButton(page, /^Phone column/);
  await inspectScreen('import-field-sheet');
  await dismissSheet(page);
  await pressFirstButton(page, /^Import \d/);
  await page.getByRole('button', { name: 'Undo import' }).waitFor();
  await inspectScreen('import-result');
};

const tourErrors: VisitScreens = async (page, _account, inspectScreen) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  const deletedRow = page.getByRole('button', { name: /^Recently deleted/ });
  await deletedRow.waitFor();
  await page.evaluate(() => previewDevice.sql.setReadMode('failing'));
  await deletedRow.click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await inspectScreen('failed-read');
  await page.evaluate(() => previewDevice.sql.setReadMode('normal'));
  await pressButton(page, 'Back');
  await openCalendar(page);
  await pressButton(page, 'New appointment');
  await pressButton(page, 'Save appointment');
  await page.getByRole('alert').first().waitFor();
  await inspectScreen('appointment-form-errors');
  await pressButton(page, 'Close');
  await openClientsTab(page);
  await pressButton(page, 'Add client');
  await fillField(page, 'Email', 'not-an-address');
  await pressButton(page, 'Save client');
  await page.getByRole('alert').first().waitFor();
  await inspectScreen('client-form-errors');
  await pressButton(page, 'Close');
  await inspectScreen('discard-sheet');
  await pressFirstButton(page, /^Discard/);
  await setAirplaneMode(page, true);
  await openSetting(page, /^Sync$/);
  await inspectScreen('sync-offline');
  await pressButton(page, 'Back');
  await openSetting(page, /^Export/);
  await inspectScreen('export-offline');
};

const tourSyncProblems: VisitScreens = async (page, account, inspectScreen) => {
  const client = buildClient();
  await pushRecords(account, { client: [client] });
  await pushRecords(account, { client: [{ ...client, phone: '+447700900456', notes: 'Use the side gate.' }] });
  await pressButton(page, 'Sync: Needs a look');
  await inspectScreen('sync-replaced-edit');
  await pressButton(page, 'Back');
  await setAirplaneMode(page, true);
  await expireEntitlement(account);
  await openClientsTab(page);
  await pressButton(page, 'Add client');
  await fillField(page, 'Name', 'Ada Okoro');
  await pressButton(page, 'Save client');
  await pressButton(page, 'Back');
  await setAirplaneMode(page, false);
  await openSetting(page, /^Sync$/);
  await page.getByText('Not accepted').waitFor();
  await inspectScreen('sync-rejected-change');
};

const tourSignIn: VisitScreens = async (page, { apiUrl, email }, inspectScreen) => {
  await signOut(page);
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await inspectScreen('create-account-errors');
  await pressButton(page, 'Back');
  await inspectScreen('sign-in');
  await setAirplaneMode(page, true);
  await signIn(page, { email, password: 'not-the-password' });
  await page.getByText('Needs connection').waitFor();
  await inspectScreen('sign-in-offline');
  await setAirplaneMode(page, false);
  await pressButton(page, 'Email me a code');
  await pressButton(page, 'Sign in with code');
  await inspectScreen('enter-code-error');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Send a new code');
  await inspectScreen('enter-code-offline');
  await setAirplaneMode(page, false);
  await expect.poll(() => listEmails(apiUrl, email)).toHaveLength(1);
  const [message] = await listEmails(apiUrl, email);
  await fillField(page, '6-digit code', message!.text.match(/\d{6}/)![0]);
  await pressButton(page, 'Sign in with code');
  await pressButton(page, 'Save password');
  await inspectScreen('set-password-error');
};

export const SCREEN_TOURS: Record<string, Tour> = {
  planning: { visitScreens: tourPlanning, needsPractice: true },
  records: { visitScreens: tourRecords, needsPractice: true },
  photos: { visitScreens: tourPhotos, needsPractice: true },
  settings: { visitScreens: tourSettings, needsPractice: true },
  import: { visitScreens: tourImport, needsPractice: false },
  error: { visitScreens: tourErrors, needsPractice: true },
  sync: { visitScreens: tourSyncProblems, needsPractice: false },
  'sign-in': { visitScreens: tourSignIn, needsPractice: false },
};
