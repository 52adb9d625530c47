import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { press } from '../jest/actions';
import { api, renderApp } from '../jest/renderApp';
import { waitForSharedFile } from '../jest/sharedFile';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FORMATTED_IBAN = 'LV80 BANK 0000 4351 9500 1';

describe('bank transfer', () => {
  const paymentSheet = { present: jest.fn() };

  test('without a payment sheet, Donate offers the transfer alone', async () => {
    await renderApp({ url: 'rosini://donate' });

    expect(await screen.findByText(FORMATTED_IBAN)).toBeOnTheScreen();
    expect(screen.queryByText('Donate €10')).toBeNull();
  });

  test('without a processor on the server, Donate offers the transfer alone', async () => {
    api.platform.config.donation_methods = ['bank_transfer'];

    await renderApp({ url: 'rosini://donate', services: { paymentSheet } });

    expect(await screen.findByText(FORMATTED_IBAN)).toBeOnTheScreen();
  });

  test('without any method, Donate says so', async () => {
    Object.assign(api.platform.config, { donation_methods: [], bank_transfer: undefined });

    await renderApp({ url: 'rosini://donate' });

    expect(await screen.findByText('Donations are not open yet')).toBeOnTheScreen();
  });

  test('the IBAN is copied without spaces', async () => {
    await renderApp({ url: 'rosini://donate' });

    await press(/^IBAN/);

    await screen.findByText('Copied: IBAN');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('LV80BANK0000435195001');
  });

  test('the transfer takes the amount from the form', async () => {
    await renderApp({ url: 'rosini://donate', services: { paymentSheet } });
    await press('€25', 'radio');

    await press('Donate by bank transfer');

    expect(await screen.findByRole('button', { name: 'Amount: €25. Copy' })).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  async function renderMonthlyDonor(fields) {
    const user = api.users.create();
    const donation = api.donations.create(user, { kind: 'monthly', amount_cents: 500, ...fields });
    await renderApp({ user, url: 'rosini://profile' });
    return donation;
  }

  test('shows the monthly donation with its next date', async () => {
    await renderMonthlyDonor();

    expect(await screen.findByText('€5 a month')).toBeOnTheScreen();
    expect(screen.getByText('Next on 10 Feb 2027')).toBeOnTheScreen();
  });

  test('shows a failed renewal with its retry date', async () => {
    await renderMonthlyDonor({ message: 'Insufficient funds.', next_charge_date: '2027-02-11' });

    expect(await screen.findByText(/^Insufficient funds\./)).toBeOnTheScreen();
    expect(screen.getByText('Next attempt on 11 Feb 2027')).toBeOnTheScreen();
  });

  test('says that failed renewals have stopped the donation', async () => {
    const endedAt = new Date().toISOString();
    await renderMonthlyDonor({
      status: 'cancelled',
      end_reason: 'renewal_failed',
      ended_at: endedAt,
    });

    expect(await screen.findByText(/after failed payments$/)).toBeOnTheScreen();
  });

  test('cancels the monthly donation after a confirmation', async () => {
    const donation = await renderMonthlyDonor();

    await press('Cancel monthly donation');
    await press('Yes, cancel');

    await screen.findByText(/^Monthly donation cancelled/);
    expect(donation.status).toBe('cancelled');
    expect(screen.queryByText('€5 a month')).toBeNull();
  });

  test('keeps the donation if the confirmation is declined', async () => {
    await renderMonthlyDonor();

    await press('Cancel monthly donation');
    await press('Keep it');

    expect(api.getRequests('cancelDonation')).toEqual([]);
  });

  test('shows why a cancellation failed', async () => {
    api.refuse('cancelDonation', { status: 500, code: 'internal', message: 'Server error.' });
    await renderMonthlyDonor();

    await press('Cancel monthly donation');
    await press('Yes, cancel');

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
  });

  test('opens the history, with the status of each payment', async () => {
    const user = api.users.create();
    api.donations.create(user, { kind: 'one_time', amount_cents: 1300 });
    api.donations.create(user, { kind: 'one_time', amount_cents: 2500 });
    await renderApp({ user, url: 'rosini://profile' });

    await press(/^Donation history/);

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });
});

describe('the ledger', () => {
  async function renderLedger() {
    api.donations.totals.months = [
      { month: '2027-01', payment_count: 3, one_time_cents: 3500, monthly_cents: 550 },
    ];
    const user = api.users.create({ role: 'moderator' });
    await renderApp({ user, url: 'rosini://moderation/donations' });
  }

  test("shows each month's total", async () => {
    await renderLedger();

    expect(await screen.findByText('January 2027')).toBeOnTheScreen();
    expect(screen.getByText('€40.50')).toBeOnTheScreen();
  });

  test('exports one month', async () => {
    await renderLedger();

    await press('Export payments: January 2027');

    const { file, text } = await waitForSharedFile();
    expect([file.name, text]).toEqual(['rosini-payments-2027-01.csv', 'month\r\n2027-01\r\n']);
  });

  test('is refused to a citizen', async () => {
    await renderApp({ user: api.users.create(), url: 'rosini://moderation/donations' });

    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  });

  test("shows the server's refusal of an export", async () => {
    api.refuse('exportPaymentLedger', { message: 'Server fault' });
    await renderLedger();

    await press('Export all payments');

    expect(await screen.findByText('Server fault')).toBeOnTheScreen();
  });

  test('retries the export of the same month', async () => {
    api.dropNextResponse('exportPaymentLedger');
    await renderLedger();
    await press('Export payments: January 2027');

    await press('Retry');

    expect((await waitForSharedFile()).file.name).toBe('rosini-payments-2027-01.csv');
  });
});
