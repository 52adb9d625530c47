import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { fileExport } from '../fileExport';

const EXPORT = {
  fileName: 'signatures.csv',
  mimeType: 'text/csv',
  url: 'https://rosini.example/signatures.csv',
  headers: { Authorization: 'Bearer token-1' },
};

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let downloadFile;

beforeEach(() => {
  downloadFile = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => {
    file.create();
    return file;
  });
});

test("downloads with the caller's headers", async () => {
  await fileExport.exportFile(EXPORT);

  expect(downloadFile).toHaveBeenCalledWith(EXPORT.url, expect.any(File), {
    headers: EXPORT.headers,
  });
});

test('shares the downloaded file under its name and type', async () => {
  await fileExport.exportFile(EXPORT);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/exports\/signatures\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('deletes the previous export', async () => {
  await fileExport.exportFile(EXPORT);
  const [, previousFile] = downloadFile.mock.lastCall;

  await fileExport.exportFile({ ...EXPORT, fileName: 'ledger.csv' });

  expect(previousFile.exists).toBe(false);
});

test('shares nothing when the download fails', async () => {
  downloadFile.mockRejectedValue(new Error('response has status 403'));

  await expect(fileExport.exportFile(EXPORT)).rejects.toThrow('403');

  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});
