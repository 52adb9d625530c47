import { Platform, Share } from 'react-native';

import { share } from '../share';

const LINK = { title: 'Par veloceļiem', url: 'https://rosini.example/i/1' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { message: LINK.title, url: LINK.url }],
  ['android', { title: LINK.title, message: `${LINK.title}\n${LINK.url}` }],
])('passes the link in the field that %s reads', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const openShareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await share.shareLink(LINK);

  expect(openShareSheet.mock.lastCall[0]).toEqual(expectedContent);
});
