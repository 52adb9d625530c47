import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '../photoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

test('returns the photo as a file that FormData uploads on a phone', async () => {
  const asset = { uri: 'file:///cache/1.png', mimeType: 'image/png', fileSize: 2048 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await photoPicker.pickPhoto()).toEqual({
    file: { uri: asset.uri, name: 'photo', type: 'image/png' },
    byteCount: 2048,
  });
});

test('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});
