import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getSiblingDatabaseUrl, toLocalUrl } from '../../dev/scripts/environment';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/paths';
import { checkServerPackages, prepareDatabase } from '../../dev/scripts/prerequisites';
import { probePort, waitForResponse } from '../../dev/scripts/sockets';

export interface ApiServer {
  apiUrl: string;
  databaseUrl: string;
  port: number;
  processId: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ApiProcessOptions {
  /** The default is a free port. */
  port?: number;
  workerCount?: number;
  bcryptRounds?: number;
}

/** Starts the development API on a migrated database. */
export async function spawnApiProcess(databaseUrl: string, options: ApiProcessOptions = {}): Promise<ApiServer> {
  const port = await probePort(options.port ?? 0);
  const apiUrl = toLocalUrl(port);
  const apiProcess = spawn(PYTHON_PATH, ['-m', 'dev.api', '--workers', String(options.workerCount ?? 1)], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PRITCHEL_API_PORT: String(port),
      PRITCHEL_BCRYPT_ROUNDS: options.bcryptRounds?.toString(),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitController = new AbortController();
  const exitPromise = once(apiProcess, 'exit').then(() => exitController.abort());
  await waitForResponse(`${apiUrl}/health`, exitController.signal);

  return {
    apiUrl,
    databaseUrl,
    port,
    processId: apiProcess.pid!,
    async stop(signal) {
      apiProcess.kill(signal);
      await exitPromise;
    },
  };
}

/** Starts the development API on a free port, with an empty database whose name ends in `databaseSuffix`. */
export function startApiServer(databaseSuffix: string): Promise<ApiServer> {
  const databaseUrl = getSiblingDatabaseUrl(databaseSuffix);
  checkServerPackages();
  prepareDatabase(databaseUrl, { shouldReset: true });
  return spawnApiProcess(databaseUrl);
}

/** Returns the server that Jest's global setup started for `*.server.test.ts` files. */
export function getSharedApiServer(): Pick<ApiServer, 'apiUrl' | 'databaseUrl'> {
  const { TEST_API_URL: apiUrl, TEST_DATABASE_URL: databaseUrl } = process.env;
  if (!apiUrl || !databaseUrl) throw new Error('TEST_API_URL is not set: name the test file *.server.test.ts');
  return { apiUrl, databaseUrl };
}
