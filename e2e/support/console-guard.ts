import type { BrowserContext } from '@playwright/test';

/** Messages from Chromium itself or from a library's web build, none of which a phone prints. */
const BROWSER_ONLY_PATTERNS = [
  /GL Driver Message|software WebGL/,
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /WebSocket is closed before the connection is established/,
  /^props\.pointerEvents is deprecated/,
];

export interface ConsoleGuard {
  watchContext(context: BrowserContext): void;
  /** Lets the current test print messages that match `pattern`. */
  allowMessage(pattern: RegExp): void;
  listUnexpectedMessages(): string[];
}

export function createConsoleGuard(): ConsoleGuard {
  const allowedPatterns = [...BROWSER_ONLY_PATTERNS];
  const messages: string[] = [];
  return {
    watchContext(context) {
      context.on('weberror', (webError) => messages.push(webError.error().stack || webError.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' || message.type() === 'warning') messages.push(message.text());
      });
    },
    allowMessage: (pattern) => void allowedPatterns.push(pattern),
    listUnexpectedMessages: () => messages.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
  };
}
