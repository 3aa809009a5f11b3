import { API_PORT, HOST, PREVIEW_PORT } from '../ports';

/** Added to each development port, so that the Playwright servers can run beside `npm run dev`. */
const TEST_PORT_OFFSET = 5;

/** The addresses of one API and its preview. */
export interface Environment {
  databaseUrl: string;
  apiPort: number;
  apiUrl: string;
  previewPort: number;
  previewUrl: string;
}

const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://127.0.0.1/pritchel_dev';

export function toLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

/** Returns the URL of another database on the development database's PostgreSQL server. */
export function getSiblingDatabaseUrl(nameSuffix: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname += `_${nameSuffix}`;
  return url.href;
}

function createEnvironment(databaseUrl: string, portOffset: number): Environment {
  const apiPort = API_PORT + portOffset;
  const previewPort = PREVIEW_PORT + portOffset;
  return { databaseUrl, apiPort, apiUrl: toLocalUrl(apiPort), previewPort, previewUrl: toLocalUrl(previewPort) };
}

export const DEV_ENVIRONMENT = createEnvironment(DEV_DATABASE_URL, 0);
export const E2E_ENVIRONMENT = createEnvironment(getSiblingDatabaseUrl('e2e'), TEST_PORT_OFFSET);
