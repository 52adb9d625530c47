import { waitForSharedFile } from '../../../test/jest/sharedFile';
import { fileExport } from '../fileExport';

const CSV_TEXT = '\uFEFFAnna Bērziņa';
const EXPORT = {
  fileName: 'signatures.csv',
  mimeType: 'text/csv',
  bytes: new TextEncoder().encode(CSV_TEXT),
};

test('shares the bytes under the file name and type', async () => {
  await fileExport.shareFile(EXPORT);

  const { file, mimeType, text } = await waitForSharedFile();
  expect([file.name, mimeType, text]).toEqual(['signatures.csv', 'text/csv', CSV_TEXT]);
});

test('deletes the previous export', async () => {
  await fileExport.shareFile(EXPORT);
  const { file: previousFile } = await waitForSharedFile();

  await fileExport.shareFile({ ...EXPORT, fileName: 'ledger.csv' });

  expect(previousFile.exists).toBe(false);
});
