/**
 * Runs the API, the job worker, the preview and Metro until one exits or Ctrl-C is pressed.
 *
 * --reset  Drops the database first, so that the sample practice is dated from today again.
 * --e2e    Runs Playwright's servers instead: other ports, another, empty database, a clock that starts at
 *          `TEST_START_TIME`, and no Metro for phones.
 */
import { parseArgs } from 'node:util';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { startTestClock } from '../clock';
import { HOST, METRO_PORT } from '../ports';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/logins';
import { seedAccounts } from '../seed/seed-accounts';
import { DEV_ENVIRONMENT, E2E_ENVIRONMENT, toLocalUrl } from './environment';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { checkNodeVersion, checkPortIsFree, checkServerPackages, prepareDatabase } from './prerequisites';
import { waitForResponse } from './sockets';

const KILL_TIMEOUT_MS = 3000;

const { values: flags } = parseArgs({
  options: { e2e: { type: 'boolean', default: false }, reset: { type: 'boolean', default: false } },
});
const environment = flags.e2e ? E2E_ENVIRONMENT : DEV_ENVIRONMENT;

function listCommands(): ConcurrentlyCommandInput[] {
  const env = { DATABASE_URL: environment.databaseUrl, PRITCHEL_API_PORT: environment.apiPort, PYTHONUNBUFFERED: 1 };
  const commands = [
    { name: 'api', cwd: SERVER_DIRECTORY, command: '.venv/bin/python -m dev.api' },
    { name: 'worker', cwd: SERVER_DIRECTORY, command: '.venv/bin/python -m dev.worker' },
    {
      name: 'preview',
      command: `metro serve --config metro.preview.config.js --host ${HOST} --port ${environment.previewPort}`,
    },
    ...(flags.e2e ? [] : [{ name: 'metro', command: `react-native start --host ${HOST} --port ${METRO_PORT}` }]),
  ];
  // exec replaces the shell, so that a signal reaches the server itself.
  return commands.map((command) => ({ cwd: PROJECT_DIRECTORY, env, ...command, command: `exec ${command.command}` }));
}

function printSummary(): void {
  const logins = Object.values(TEST_LOGINS).map(({ email, description }) => `  ${email.padEnd(20)}${description}`);
  console.log(`
Pritchel is running. Ctrl-C stops it.

  Preview             ${environment.previewUrl}
  API                 ${environment.apiUrl}
  Metro, for phones   ${toLocalUrl(METRO_PORT)}

Test logins, all with the password ${TEST_PASSWORD}

${logins.join('\n')}
`);
}

async function seedAndAnnounce(signal: AbortSignal): Promise<void> {
  await waitForResponse(`${environment.apiUrl}/health`, signal);
  await seedAccounts(environment.apiUrl);
  await waitForResponse(environment.previewUrl, signal);
  await waitForResponse(`${toLocalUrl(METRO_PORT)}/status`, signal);
  printSummary();
}

function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  checkNodeVersion();
  checkServerPackages();
  await checkPortIsFree(environment.apiPort, 'PRITCHEL_API_PORT');
  await checkPortIsFree(environment.previewPort, 'PRITCHEL_PREVIEW_PORT');
  if (!flags.e2e) await checkPortIsFree(METRO_PORT, 'PRITCHEL_METRO_PORT');
  if (flags.e2e) startTestClock();
  prepareDatabase(environment.databaseUrl, { shouldReset: flags.reset || flags.e2e });

  const { commands, result } = concurrently(listCommands(), {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    padPrefix: true,
    prefixColors: ['auto'],
  });
  const exitController = new AbortController();
  if (!flags.e2e) {
    seedAndAnnounce(exitController.signal).catch((error) => {
      if (exitController.signal.aborted) return;
      reportFailure(error);
      commands.forEach((command) => command.kill());
    });
  }
  await result.catch(() => (process.exitCode = 1));
  exitController.abort();
}

main().catch(reportFailure);
