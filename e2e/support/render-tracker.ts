import type { Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare const renderedNames: Set<string>;

/** Runs in the page. React reports each commit to this hook, which is meant for its developer tools. */
function installCommitHook(): void {
  const PERFORMED_WORK_FLAG = 1;
  const names = new Set<string>();

  function collectNames(fiber: Fiber): void {
    if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK_FLAG) names.add(fiber.type.name);
    // A subtree that React skipped keeps its fibers, whose flags are from an earlier commit.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) collectNames(child);
  }

  const hook = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) => collectNames(root.current),
  };
  Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook, renderedNames: names });
}

/** Reloads `page`, and returns a function that lists the components that render while `action` runs. */
export async function trackRenders(page: Page): Promise<(action: () => Promise<void>) => Promise<string[]>> {
  await page.addInitScript(installCommitHook);
  await page.reload();
  return async (action) => {
    await page.evaluate(() => renderedNames.clear());
    await action();
    return page.evaluate(() => [...renderedNames]);
  };
}
