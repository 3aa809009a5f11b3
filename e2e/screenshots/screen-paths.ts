import type { Locator, Page } from '@playwright/test';

export interface ScreenPath {
  /** The controls to press, in order, to reach the screen from the Hub. */
  controls: Locator[];
  /** A table that the screen's main query reads. */
  tableName: string;
}

/** Returns a path to each planning screen. The client must have an appointment today, and a horse named `horseName`. */
export function createScreenPaths(page: Page, clientName = 'Hannah Price', horseName = 'Bramble') {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name }).first();
  const getTab = (name: string) => page.getByRole('tab', { name });
  const getView = (name: string) => page.getByRole('radio', { name, exact: true });
  const clientRow = getButton(clientName);
  const editButton = getButton(/^Edit$/);
  const clientControls = [getTab('Clients'), clientRow];
  return {
    overdue: { controls: [getButton(/^Overdue/)], tableName: 'horses' },
    'rest-of-week': { controls: [getButton('Rest of week')], tableName: 'appointments' },
    'calendar-week': { controls: [getTab('Calendar')], tableName: 'appointments' },
    'calendar-day': { controls: [getTab('Calendar'), getView('Day')], tableName: 'appointments' },
    'calendar-month': { controls: [getTab('Calendar'), getView('Month')], tableName: 'appointments' },
    appointment: { controls: [clientRow], tableName: 'appointments' },
    'appointment-form': { controls: [clientRow, editButton], tableName: 'appointments' },
    clients: { controls: [getTab('Clients')], tableName: 'clients' },
    'client-detail': { controls: clientControls, tableName: 'clients' },
    'client-form': { controls: [...clientControls, editButton], tableName: 'clients' },
    'horse-form': { controls: [...clientControls, getButton(horseName), editButton], tableName: 'horses' },
    loadout: { controls: [getTab('Loadout')], tableName: 'horses' },
    reminders: { controls: [getButton("Tomorrow's reminders")], tableName: 'appointments' },
    sync: { controls: [getButton(/^Sync: /)], tableName: 'syncOps' },
    'recently-deleted': { controls: [getTab('Settings'), getButton('Recently deleted')], tableName: 'clients' },
  } satisfies Record<string, ScreenPath>;
}

export async function pressControls(controls: Locator[]): Promise<void> {
  for (const control of controls) await control.click();
}

export async function returnToHub(page: Page): Promise<void> {
  const hubTab = page.getByRole('tab', { name: 'Hub' });
  const exitButton = page.getByRole('button', { name: /^(Back|Close|Not now)$/ });
  while (!(await hubTab.isVisible())) {
    await exitButton.last().click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  await hubTab.click();
}
