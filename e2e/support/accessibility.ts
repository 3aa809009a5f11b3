import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 48;

async function runAxe(builder: AxeBuilder): Promise<string[]> {
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`),
  );
}

/** Lists violations of WCAG 2.2 A and AA, which include missing accessible names and low contrast. */
export function listWcagViolations(page: Page): Promise<string[]> {
  return runAxe(new AxeBuilder({ page }).withTags(WCAG_TAGS));
}

export function listContrastViolations(page: Page): Promise<string[]> {
  return runAxe(new AxeBuilder({ page }).withRules('color-contrast'));
}

/** Lists the controls that have no role, or whose own box is under `MIN_TARGET_SIZE`. `hitSlop` does not count. */
export function listControlViolations(page: Page): Promise<string[]> {
  return page
    .locator('[tabindex="0"], a, button, input, select, textarea')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden="true"], [inert]'))
          .flatMap((control) => {
            const name = control.getAttribute('aria-label') ?? control.textContent;
            const { width, height } = control.getBoundingClientRect();
            if (control.matches('div:not([role])')) return `no role: "${name}"`;
            return Math.round(Math.min(width, height)) < minSize ? `target of ${width}x${height}: "${name}"` : [];
          }),
      MIN_TARGET_SIZE,
    );
}
