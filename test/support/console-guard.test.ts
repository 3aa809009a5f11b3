import { installConsoleGuard } from './console-guard';

test.each(['error', 'warn'] as const)('console.%s fails only the next assertion', (method) => {
  const target = { error: jest.fn(), warn: jest.fn() };
  const guard = installConsoleGuard(target);

  target[method]('An update to %s', 'Sheet');

  expect(guard.assertNoMessages).toThrow(`console.${method}: An update to Sheet`);
  expect(guard.assertNoMessages).not.toThrow();
});
