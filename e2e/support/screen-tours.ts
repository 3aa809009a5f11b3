import type { Page } from '@playwright/test';
import type { Account } from '../../dev/api-client';
import { SAMPLE_PRACTICE_SIZE } from '../../dev/seed/practice';
import { seedPractice } from '../../dev/seed/seed-practice';
import { openCalendar, selectView } from './calendar';
import { openClientsTab, pressButton } from './client-steps';
import { takeQuickPhotos } from './photos';
import { openSetting, openSubscription } from './settings';
import { getTimelineRows, openHorse } from './visit-steps';

/** Called on each screen or sheet of a tour. */
export type InspectScreen = (screenName: string) => Promise<void>;

/** Starts on the Hub of an account seeded by `seedTourPractice`. */
type Tour = (page: Page, inspectScreen: InspectScreen) => Promise<void>;

/** Seeds the sample practice with few photos, since their uploads take most of the time. */
export async function seedTourPractice(account: Account): Promise<void> {
  await seedPractice(account, { ...SAMPLE_PRACTICE_SIZE, photoCount: 20 });
}

function pressFirstButton(page: Page, name: RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function dismissSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 5, y: 5 } });
}

const tourPlanning: Tour = async (page, inspectScreen) => {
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

const tourRecords: Tour = async (page, inspectScreen) => {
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

const tourPhotos: Tour = async (page, inspectScreen) => {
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

const tourSettings: Tour = async (page, inspectScreen) => {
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
  await dismissSheet(page);
  await openSetting(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await pressButton(page, 'Sign in');
  await inspectScreen('sign-in');
  await pressButton(page, 'Create an account');
  await inspectScreen('create-account');
};

export const SCREEN_TOURS = {
  planning: tourPlanning,
  records: tourRecords,
  photos: tourPhotos,
  settings: tourSettings,
};
