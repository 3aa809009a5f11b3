import { E2E_ENVIRONMENT } from '../../dev/scripts/environment';
import { waitForResponse } from '../../dev/scripts/sockets';

const BUILD_TIMEOUT_MS = 300_000;

/** Builds the preview's bundle before any test starts, so that a cold cache counts against no test's timeout. */
export default async function buildPreview(): Promise<void> {
  const bundleUrl = `${E2E_ENVIRONMENT.previewUrl}/dev/preview/app-entry.bundle?platform=web&dev=true&lazy=false`;
  const response = await waitForResponse(bundleUrl, AbortSignal.timeout(BUILD_TIMEOUT_MS));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview does not build: ${JSON.parse(body).message}`);
}
