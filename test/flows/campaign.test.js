import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { toRigaDate } from '../../src/utils/dates';
import { press, renderInitiative } from '../jest/actions';
import { api, openUrl, renderApp } from '../jest/renderApp';
import { waitForSharedFile } from '../jest/sharedFile';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DAY_MS = 24 * 60 * 60_000;

describe('chart', () => {
  test('has a text alternative', async () => {
    const initiative = api.initiatives.create({
      status: 'expired',
      published_at: '2026-01-05T10:00:00Z',
      deadline: '2026-02-01T22:00:00Z',
      signature_count: 1500,
    });
    api.campaign.setDailyCounts(initiative, [
      { day: '2026-01-05', signature_count: 300 },
      { day: '2026-01-09', signature_count: 1200 },
    ]);

    await renderInitiative(initiative);

    const name =
      'Chart of signatures from 5 January 2026 to 1 February 2026. Total: 1,500. ' +
      'Most in one day: 1,200, on 9 January 2026.';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('is requested before the detail has arrived', async () => {
    const initiative = api.initiatives.create({ signature_count: 5 });
    api.holdResponses('getInitiative');

    await renderApp({ url: initiative.share_url });

    await waitFor(() => expect(api.getRequests('listDailyCounts')).toHaveLength(1));
  });

  test('does not delay the text of the detail', async () => {
    const initiative = api.initiatives.create({ signature_count: 5 });
    api.holdResponses('listDailyCounts');

    await renderApp({ url: initiative.share_url });

    expect(await screen.findByText(initiative.problem)).toBeOnTheScreen();
  });
});

describe("author's card", () => {
  /** Opens, as its author, an initiative that has 10 days, today included, to find 100 signatures. */
  async function openOwnInitiative(signaturesToday) {
    const user = api.users.create();
    const lastDay = toRigaDate(Date.parse(toRigaDate(Date.now())) + 9 * DAY_MS);
    const initiative = api.initiatives.create({
      author_id: user.id,
      threshold: 1000,
      signature_count: 900,
      deadline: `${lastDay}T21:00:00Z`,
    });
    api.campaign.setDailyCounts(initiative, [
      { day: toRigaDate(Date.now()), signature_count: signaturesToday },
    ]);
    await renderInitiative(initiative, { user });
  }

  test('shows the daily rate that reaches the threshold', async () => {
    await openOwnInitiative(20);

    await screen.findByText('a day needed to reach the threshold');

    expect(screen.getByText('10')).toBeOnTheScreen();
  });

  test.each([
    [69, /This pace is not enough yet/],
    [70, /At this pace you reach the threshold/],
  ])('compares %d signatures in a week with that rate', async (signatureCount, expected) => {
    await openOwnInitiative(signatureCount);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('is absent for another user', async () => {
    const user = api.users.create();
    const initiative = api.initiatives.create();
    api.signatures.create(user, initiative);

    await renderInitiative(initiative, { user });
    await screen.findByText(/Signed on/);

    expect(screen.queryByText('Your campaign')).not.toBeOnTheScreen();
  });
});

describe('share sheet', () => {
  async function openShareSheet(services) {
    const initiative = api.initiatives.create();
    await renderInitiative(initiative, { services });
    await press('Share');
    return initiative;
  }

  test('sends the link', async () => {
    const share = { shareLink: jest.fn() };
    const { title, share_url } = await openShareSheet({ share });

    await press('Send the link');

    await waitFor(() => expect(share.shareLink).toHaveBeenCalledWith({ title, url: share_url }));
  });

  test('shows a QR code of the link', async () => {
    const initiative = await openShareSheet();

    await screen.findByRole('img', { name: /QR code/ });

    expect(screen.UNSAFE_getByProps({ value: initiative.share_url }).props.label).toMatch(
      /QR code/,
    );
  });

  test('copies the link', async () => {
    const initiative = await openShareSheet();

    await press('Copy link');

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(initiative.share_url);
  });

  test('does not cover a screen that a link opens', async () => {
    await openShareSheet();
    const item = api.news.create();

    await openUrl(`rosini://news/${item.id}`);

    await screen.findByText(item.body);
    expect(screen.queryByText('Send the link', { includeHiddenElements: true })).toBeNull();
  });

  test('closes when a link opens another cached initiative', async () => {
    const otherInitiative = api.initiatives.create({ problem: 'Cita problēma' });
    await renderInitiative(otherInitiative);
    await openUrl(`rosini://i/${api.initiatives.create({ problem: 'Pirmā problēma' }).id}`);
    await screen.findByText('Pirmā problēma');
    await press('Share');

    await openUrl(`rosini://i/${otherInitiative.id}`);

    await screen.findByText('Cita problēma');
    expect(screen.queryByText('Send the link')).toBeNull();
  });

  test('saves the QR code', async () => {
    const initiative = await openShareSheet();

    await press('Save QR code');

    expect((await waitForSharedFile()).text).toBe(`<svg id="${initiative.id}"/>`);
  });

  test("requests the QR code without the user's token", async () => {
    await renderInitiative(api.initiatives.create(), { user: api.users.create() });
    await press('Share');

    await press('Save QR code');

    await waitForSharedFile();
    expect(api.getRequests('getShareQRCode')[0].token).toBeUndefined();
  });

  test('shows why the QR code was not saved', async () => {
    api.refuse('getShareQRCode', { message: 'Server fault' });
    await openShareSheet();

    await press('Save QR code');

    expect(await screen.findByText('Server fault')).toBeOnTheScreen();
  });
});

test('the detail links to the public receipt list', async () => {
  const initiative = api.initiatives.create();
  await renderInitiative(initiative);

  await press('Public receipt list', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith(
    `${api.url}/initiatives/${initiative.id}/receipts.txt`,
  );
});

test("the timeline shows the receipt list's digest", async () => {
  const digest = 'ab'.repeat(32);
  const submission = { kind: 'submitted', occurred_at: '2026-11-04T10:00:00Z', note: null };
  const timeline = [{ ...submission, receipt_list_sha256: digest }];

  await renderInitiative(api.initiatives.create({ status: 'submitted', timeline }));

  expect(screen.getByText(`SHA-256 of the receipt list: ${digest}`)).toBeOnTheScreen();
});
