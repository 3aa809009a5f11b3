import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { formatByteCount } from '@/features/export/export-text';
import type { ExportSummary } from '@/queries/exports';
import { buildErrorResponse, createDeviceWithServer } from '../../support/account-server';
import { pressButton } from '../../support/controls';
import { buildFarrier } from '../../support/factories';
import { renderApp } from '../../support/render-app';

const SUMMARY: ExportSummary = {
  clientCount: 2,
  horseCount: 3,
  appointmentCount: 0,
  visitCount: 4,
  photoCount: 0,
  missingPhotoCount: 0,
  tableByteCount: 4_000,
  photoByteCount: 0,
};

type Routes = Parameters<typeof createDeviceWithServer>[1];

async function openExport(routes: Routes = {}) {
  const device = createDeviceWithServer(buildFarrier(), {
    '/exports/summary': () => Response.json(SUMMARY),
    '/exports/archive': () => new Response('archive'),
    ...routes,
  });
  await renderApp({ device });
  await userEvent.press(screen.getByLabelText(/^Settings/));
  await pressButton('Export everything');
  return device;
}

test('the downloaded archive goes to the share sheet', async () => {
  const device = await openExport();
  await pressButton('Export');
  await screen.findByRole('button', { name: 'Save or send' });
  expect(device.share.sharedItems).toMatchObject([{ type: 'file', mimeType: 'application/zip' }]);
});

test('a server error shares nothing and offers Retry', async () => {
  const device = await openExport({ '/exports/archive': () => buildErrorResponse(500, 'internal_error') });
  await pressButton('Export');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(device.share.sharedItems).toEqual([]);
});

test('a full phone is named as the cause', async () => {
  const device = await openExport();
  device.files.setDiskFull(true);
  await pressButton('Export');
  expect(await screen.findByText(/needs 4 KB free on your phone/)).toBeOnTheScreen();
});

test('Cancel aborts the download', async () => {
  const requests: Request[] = [];
  await openExport({ '/exports/archive': (request) => new Promise(() => requests.push(request)) });
  await pressButton('Export');
  await waitFor(() => expect(requests).toHaveLength(1));
  await pressButton('Cancel');
  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  expect(requests[0]?.signal.aborted).toBe(true);
});

test('a photo that another device has not uploaded is mentioned', async () => {
  await openExport({ '/exports/summary': () => Response.json({ ...SUMMARY, missingPhotoCount: 1 }) });
  expect(await screen.findByText(/^1 photo is still waiting to upload/)).toBeOnTheScreen();
});

test.each([
  [40_000, '40 KB'],
  [2_540_000, '2.5 MB'],
  [12_300_000_000, '12 GB'],
])('%d bytes read as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
