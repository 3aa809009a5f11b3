import { screen } from '@testing-library/react-native';
import type { ImportPreview } from '@/queries/imports';
import { buildErrorResponse, createDeviceWithServer } from '../../support/account-server';
import { pressButton } from '../../support/controls';
import { buildFarrier } from '../../support/factories';
import { buildImportedClient } from '../../support/import-factories';
import { renderApp } from '../../support/render-app';

const PREVIEW: ImportPreview = {
  sheetNames: [],
  sheetName: null,
  headerRowNumber: 1,
  rowCount: 2,
  columns: [{ header: 'Owner', field: 'clientName', samples: ['Jo'] }],
  ambiguousDate: null,
  clients: [buildImportedClient('Jo')],
  problems: [{ rowNumber: 3, code: 'invalid_value', field: 'phone', value: 'ask at yard' }],
};

async function chooseFile(respond: () => Response, byteCount = 100) {
  const device = createDeviceWithServer(buildFarrier(), { '/imports/preview': respond });
  const readBase64 = jest.fn(async () => '');
  device.documentPicker.selection = { name: 'horses.csv', byteCount, readBase64 };
  await renderApp({ device });
  await pressButton('Import from a spreadsheet');
  await pressButton('Choose a file');
  return { device, readBase64 };
}

test('a problem shows its row number and cause', async () => {
  await chooseFile(() => Response.json(PREVIEW));
  await pressButton('Show');
  expect(await screen.findByText('Not a phone number')).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
});

test('a file over 5 MB is refused without being read', async () => {
  const { readBase64 } = await chooseFile(() => Response.json(PREVIEW), 5 * 1024 * 1024 + 1);
  expect(await screen.findByText('That file is over 5 MB')).toBeOnTheScreen();
  expect(readBase64).not.toHaveBeenCalled();
});

test('a refusal names its cause', async () => {
  await chooseFile(() => buildErrorResponse(422, 'pdf_file'));
  expect(await screen.findByText("That's a PDF")).toBeOnTheScreen();
});

test('Retry sends the same file again after a lost connection', async () => {
  const respond = jest.fn(() => Response.json(PREVIEW)).mockReturnValueOnce(new Response('', { status: 502 }));
  await chooseFile(respond);
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Import 1 client' })).toBeOnTheScreen();
});

test('cancelling the picker keeps the preview', async () => {
  const { device } = await chooseFile(() => Response.json(PREVIEW));
  device.documentPicker.selection = null;
  await pressButton('Change file');
  await pressButton('Import 1 client');
  expect(await screen.findByText('1 client imported')).toBeOnTheScreen();
});
