import { format } from 'node:util';

interface ConsoleGuard {
  /** Throws if an error or a warning was logged since the previous call. */
  assertNoMessages(): void;
}

/** Records the errors and warnings of `target` instead of printing them. A test that expects one spies on the method. */
export function installConsoleGuard(target: Pick<Console, 'error' | 'warn'>): ConsoleGuard {
  const messages: string[] = [];
  for (const method of ['error', 'warn'] as const) {
    target[method] = (...values) => void messages.push(new Error(`console.${method}: ${format(...values)}`).stack!);
  }
  return {
    assertNoMessages() {
      if (messages.length > 0) throw new Error(`Unexpected console output:\n\n${messages.splice(0).join('\n\n')}`);
    },
  };
}
