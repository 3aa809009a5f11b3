import { createTaskRunner } from '@/sync/task-runner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('calls made during a run share one further run', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const runner = createTaskRunner(task);
  runner.schedule();
  await jest.advanceTimersByTimeAsync(50);

  runner.schedule();
  runner.schedule();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

test('retries a failed task until it succeeds', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error()).mockResolvedValue(null);

  createTaskRunner(task).schedule();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(3);
});

test('waits at least twice the first minimum delay before the second retry', async () => {
  const task = jest.fn().mockRejectedValue(new Error());

  createTaskRunner(task).schedule();
  await jest.advanceTimersByTimeAsync(1_499);

  expect(task).toHaveBeenCalledTimes(2);
});

test('does not retry after stop', async () => {
  const task = jest.fn().mockRejectedValue(new Error());
  const runner = createTaskRunner(task);
  await expect(runner.run()).rejects.toThrow();

  runner.stop();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});
