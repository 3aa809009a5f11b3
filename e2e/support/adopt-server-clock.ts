import { requestJson } from '../../dev/api-client';
import { setClockOffsetMs } from '../../dev/clock';
import { E2E_ENVIRONMENT } from '../../dev/scripts/environment';

/** Gives the tests the API's clock. The API may have been started by an earlier `npm run dev:e2e`. */
export default async function adoptServerClock(): Promise<void> {
  setClockOffsetMs(await requestJson<number>(E2E_ENVIRONMENT, 'GET', '/dev/clock-offset-ms'));
}
