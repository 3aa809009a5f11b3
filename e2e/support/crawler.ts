/** Presses every control that a user can reach, with no knowledge of the app's screens. */
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR = ['button', 'link', 'checkbox', 'radio', 'switch'].map((role) => `[role=${role}]`).join();
const LEAVING_CONTROL_PATTERN = /^(Back|Close|Dismiss|Cancel|Not now)$/;
/** Controls that differ only in a date or a number, such as a calendar's slots, are pressed once. */
const VARIABLE_TEXT_PATTERN = /\d+|\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\w*/g;
const QUIET_DURATION_MS = 120;

export interface View {
  /** The route's name, followed by the title of the open sheet if there is one. */
  name: string;
  headings: string[];
  controlNames: string[];
  textFieldNames: string[];
}

interface CrawlOptions {
  tabName: string;
  /** Receives the view that each press leads to, and returns whether to press its controls too. */
  visitView(view: View, path: string[]): boolean;
}

/** Presses the control named `pressedName`, if any, and describes the view once the DOM stops changing. */
function pressAndReadView(page: Page, pressedName: string | null): Promise<View> {
  return page.evaluate(
    async ({ pressedName, controlSelector, quietDurationMs }) => {
      const findDialog = () => [...document.querySelectorAll('[aria-modal=true]')].at(-1);
      const getName = (element: HTMLElement) => element.ariaLabel ?? element.innerText.replace(/\s+/g, ' ');
      const findElements = (selector: string) =>
        [...(findDialog() ?? document).querySelectorAll<HTMLElement>(selector)].filter(
          (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-disabled=true]'),
        );

      findElements(`${controlSelector},[role=tab]`)
        .find((element) => getName(element) === pressedName)
        ?.click();
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 }));
      const waitUntilQuiet = () =>
        new Promise<void>((resolve) => {
          const stopWaiting = () => resolve(observer.disconnect());
          let timer = setTimeout(stopWaiting, quietDurationMs);
          const observer = new MutationObserver(() => {
            clearTimeout(timer);
            timer = setTimeout(stopWaiting, quietDurationMs);
          });
          observer.observe(document.body, { childList: true, subtree: true });
        });
      // A sheet that is opening or closing has no visible controls.
      do await waitUntilQuiet();
      while (findElements(controlSelector).length === 0);

      const headings = findElements('[role=heading]').map(getName);
      return {
        name: findDialog() ? `${document.title}: ${headings[0]}` : document.title,
        headings,
        controlNames: findElements(controlSelector).map(getName),
        textFieldNames: findElements('textarea, input:not([role])').map(getName),
      };
    },
    { pressedName, controlSelector: CONTROL_SELECTOR, quietDurationMs: QUIET_DURATION_MS },
  );
}

function findLeavingControl(view: View): string | undefined {
  return view.controlNames.find((name) => LEAVING_CONTROL_PATTERN.test(name));
}

export function createCrawler(page: Page) {
  const pressedControlKeys = new Set<string>();

  /** Leaves views until `viewName` shows. If it is no longer underneath, repeats `path` from the tabs. */
  async function returnToView(viewName: string, path: string[]): Promise<View> {
    let view = await pressAndReadView(page, null);
    while (view.name !== viewName) {
      const leavingName = findLeavingControl(view);
      if (!leavingName) break;
      view = await pressAndReadView(page, leavingName);
    }
    if (view.name !== viewName) for (const name of path) view = await pressAndReadView(page, name);
    return view;
  }

  async function crawlView(initialView: View, path: string[], options: CrawlOptions): Promise<void> {
    const getKey = (name: string) => `${initialView.name} ${name}`.replace(VARIABLE_TEXT_PATTERN, '#');
    const isUnpressed = (name: string) => !LEAVING_CONTROL_PATTERN.test(name) && !pressedControlKeys.has(getKey(name));

    let view = initialView;
    // The last control goes first, so that a screen's content is pressed before its header switches that content.
    let controlName = view.controlNames.findLast(isUnpressed);
    while (controlName !== undefined && view.name === initialView.name) {
      pressedControlKeys.add(getKey(controlName));
      view = await pressAndReadView(page, controlName);
      const shouldCrawl = options.visitView(view, [...path, controlName]);
      if (!shouldCrawl) await pressAndReadView(page, findLeavingControl(view) ?? null);
      else if (view.name !== initialView.name) await crawlView(view, [...path, controlName], options);
      if (!shouldCrawl || view.name !== initialView.name) view = await returnToView(initialView.name, path);
      controlName = view.controlNames.findLast(isUnpressed);
    }
  }

  return {
    async crawlTab(options: CrawlOptions): Promise<void> {
      const path = [options.tabName];
      const view = await returnToView(options.tabName, path);
      options.visitView(view, path);
      await crawlView(view, path, options);
    },
  };
}
