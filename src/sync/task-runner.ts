import { getRetryDelayMs } from './backoff';

/** Runs one task, never concurrently, and retries it with backoff until it succeeds. */
export interface TaskRunner {
  /** Settles with the outcome of a run that starts after this call. Calls made during a run share the next one. */
  run(): Promise<void>;
  /** Like `run`, for callers that leave a failure to the retry timer. */
  schedule(): void;
  /** Resolves once the runs requested before this call have ended, whatever their outcome. */
  waitForRuns(): Promise<unknown>;
  /** Cancels the retry timer and prevents further runs. */
  stop(): void;
}

export function createTaskRunner(task: () => Promise<void>): TaskRunner {
  let latestRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runTask(): Promise<void> {
    waitingRun = null;
    clearTimeout(retryTimer);
    if (isStopped) throw new Error('task runner is stopped');
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(schedule, getRetryDelayMs(failureCount));
      throw error;
    }
  }

  function run(): Promise<void> {
    if (!waitingRun) {
      waitingRun = latestRun.then(runTask);
      latestRun = waitingRun.catch(() => undefined);
    }
    return waitingRun;
  }

  function schedule(): void {
    run().catch(() => undefined);
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { run, schedule, waitForRuns: () => latestRun, stop };
}
