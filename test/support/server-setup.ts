import { startTestClock } from '../../dev/clock';
import { startApiServer, type ApiServer } from './api-server';

declare global {
  /** Passes the server from Jest's global setup to its global teardown. */
  var sharedApiServer: ApiServer | undefined;
}

export default async function startSharedApiServer(): Promise<void> {
  startTestClock();
  globalThis.sharedApiServer = await startApiServer('jest');
  process.env.TEST_API_URL = globalThis.sharedApiServer.apiUrl;
  process.env.TEST_DATABASE_URL = globalThis.sharedApiServer.databaseUrl;
}
