/** Each check throws an error whose message is one line that says how to fix it. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { engines } from '../../package.json';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { probePort } from './sockets';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements.lock';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright and Jest print `stack`, so it holds only the message. */
function createPrerequisiteError(message: string): Error {
  return Object.assign(new Error(message), { stack: message });
}

export function checkNodeVersion(): void {
  const minimumVersion = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw createPrerequisiteError(`Node ${process.versions.node} is too old. Install ${minimumVersion} or later.`);
  }
}

export function checkServerPackages(): void {
  if (spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status !== 0) {
    throw createPrerequisiteError(`The server's Python packages are not installed. Run: ${INSTALL_COMMAND}`);
  }
}

export async function checkPortIsFree(port: number, variableName: string): Promise<void> {
  await probePort(port).catch(() => {
    throw createPrerequisiteError(`Port ${port} is in use. Stop the process that holds it, or set ${variableName}.`);
  });
}

/** Creates and migrates the database. With `shouldReset`, drops it first. */
export function prepareDatabase(databaseUrl: string, { shouldReset }: { shouldReset: boolean }): void {
  const { status, stderr } = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.prepare_database', ...(shouldReset ? ['--reset'] : [])],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
    },
  );
  if (status !== 0) throw createPrerequisiteError(stderr.trim());
}

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw createPrerequisiteError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
