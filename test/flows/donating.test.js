import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { identify, press } from '../jest/actions';
import { device } from '../jest/device';
import { api, renderApp, setOffline } from '../jest/renderApp';

const SUCCESS_TITLE = 'Donation succeeded';
const PENDING_TITLE = 'Confirming your donation';

let paymentSheet;

beforeEach(() => {
  paymentSheet = { present: jest.fn(async () => ({ nonce: 'test-nonce' })) };
});

const renderDonate = (options) =>
  renderApp({ url: 'rosini://donate', services: { paymentSheet }, ...options });

async function typeAmount(text) {
  await userEvent.type(await screen.findByLabelText('Other amount'), text);
}

const waitForCharge = () => waitFor(() => expect(api.donations.all).toHaveLength(1));

describe('the form', () => {
  test('acceptance 10: a visitor donates 10 EUR once', async () => {
    await renderApp({ services: { paymentSheet } });

    await press('Donate');
    await press('Donate €10');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(paymentSheet.present).toHaveBeenCalledWith('one_time', 1000);
    expect(api.getRequests('createDonation').map((request) => request.body)).toEqual([
      { kind: 'one_time', amount_cents: 1000, nonce: 'test-nonce' },
    ]);
  });

  test('acceptance 10: monthly leads a visitor to Identify and back to the filled form', async () => {
    await renderDonate();
    await press('Monthly', 'tab');
    await typeAmount('12,50');

    await press('Identify yourself');
    await identify(api.users.create());

    expect(await screen.findByRole('button', { name: 'Donate €12.50 a month' })).toBeEnabled();
    expect(paymentSheet.present).not.toHaveBeenCalled();
  });

  test('a monthly donation shows its next payment date', async () => {
    await renderDonate({ user: api.users.create() });
    await press('Monthly', 'tab');
    await press('€5', 'radio');

    await press('Donate €5 a month');

    expect(await screen.findByText('10 Feb 2027')).toBeOnTheScreen();
  });

  test('a monthly donor cannot start a second monthly donation', async () => {
    const user = api.users.create();
    api.donations.create(user, { kind: 'monthly', amount_cents: 500 });
    await renderDonate({ user });

    await press('Monthly', 'tab');

    expect(await screen.findByText('You already donate €5 a month')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Donate €10 a month' })).toBeDisabled();
  });

  test('an ambiguous amount gets a message and no payment sheet', async () => {
    await renderDonate();
    await typeAmount('1,000');

    await press('Donate');

    expect(await screen.findByText(/could be read in two ways/)).toBeOnTheScreen();
    expect(paymentSheet.present).not.toHaveBeenCalled();
  });

  test('an invalid amount is scrolled into view', async () => {
    await renderDonate();
    await typeAmount('1');
    fireEvent(screen.getByLabelText('Other amount'), 'layout', {
      nativeEvent: { layout: { y: 600 } },
    });

    await press('Donate');

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 584 }));
  });

  test('a preset replaces an invalid typed amount', async () => {
    await renderDonate();
    await typeAmount('1');
    await screen.findByText('The smallest donation is €2');

    await press('€25', 'radio');
    await press('Donate €25');

    await waitFor(() => expect(paymentSheet.present).toHaveBeenCalledWith('one_time', 2500));
  });

  test('offline, the button is disabled with "Needs connection"', async () => {
    await renderDonate();
    await screen.findByText('Donate €10');

    await setOffline(true);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Donate €10' })).toBeDisabled();
  });
});

describe('the result', () => {
  test("a decline shows the processor's message and keeps the typed amount", async () => {
    await renderDonate();
    await typeAmount('13,00');

    await press('Donate €13');

    expect(await screen.findByText(/^The card was declined\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Other amount')).toHaveDisplayValue('13,00');
  });

  test('a new try after a decline is a new donation', async () => {
    await renderDonate();
    await typeAmount('13');
    await press('Donate €13');
    await screen.findByText('Payment failed');

    await press('€10', 'radio');
    await press('Donate €10');

    await screen.findByText(SUCCESS_TITLE);
    expect(api.donations.all.map(({ status }) => status)).toEqual(['succeeded', 'failed']);
  });

  test("the sheet's error is shown, and nothing is sent", async () => {
    paymentSheet.present.mockResolvedValue({ error: 'expired', message: 'The card has expired.' });
    await renderDonate();

    await press('Donate €10');

    expect(await screen.findByText(/^The card has expired\./)).toBeOnTheScreen();
    expect(api.getRequests('createDonation')).toEqual([]);
  });

  test('dismissing the sheet is no error', async () => {
    paymentSheet.present.mockResolvedValue({ cancelled: true });
    await renderDonate();

    await press('Donate €10');

    await waitFor(() => expect(paymentSheet.present).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Donate €10', disabled: false });
    expect(screen.queryByText('Payment failed')).toBeNull();
  });

  test("a refusal returns to the form with the server's message", async () => {
    api.refuse('createDonation', { status: 429, code: 'too_many_declines', message: 'Wait.' });
    await renderDonate();

    await press('Donate €10');

    expect(await screen.findByText('Wait. You were not charged.')).toBeOnTheScreen();
  });

  test('a pending donation resolves by itself', async () => {
    await renderDonate();
    await typeAmount('14');
    await press('Donate €14');
    await screen.findByText(PENDING_TITLE);
    await waitForCharge();

    api.donations.settle(api.donations.all[0], 'succeeded');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('a decline after Donate was closed offers the filled form again', async () => {
    await renderDonate();
    await typeAmount('14');
    await press('Donate €14');
    await waitForCharge();
    await press('Close');

    api.donations.settle(api.donations.all[0], 'failed');
    await press('Retry');

    expect(await screen.findByLabelText('Other amount')).toHaveDisplayValue('14');
  });

  test('a session that ends mid-payment does not claim that the payment failed', async () => {
    await renderDonate({ user: api.users.create() });
    await typeAmount('14');
    await press('Donate €14');

    api.refuse('getDonation', { status: 401, code: 'unauthenticated', message: 'Identify.' });

    expect(await screen.findByText(/Check your donation history/)).toBeOnTheScreen();
  });
});

describe('exactly one charge', () => {
  test('after a double tap', async () => {
    await renderDonate();
    const button = await screen.findByRole('button', { name: 'Donate €10' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText(SUCCESS_TITLE);
    expect(paymentSheet.present).toHaveBeenCalledTimes(1);
    expect(api.donations.all).toHaveLength(1);
  });

  test('after a lost response', async () => {
    api.dropNextResponse('createDonation');
    await renderDonate();

    await press('Donate €10');

    await screen.findByText(SUCCESS_TITLE);
    expect(api.getRequests('createDonation')).toHaveLength(2);
    expect(api.donations.all).toHaveLength(1);
  });

  test.each([
    [503, 'unavailable'],
    [429, 'rate_limited'],
  ])('after a %i %s', async (status, code) => {
    const stopRefusing = api.refuse('createDonation', { status, code, message: 'Try later.' });
    await renderDonate();
    await press('Donate €10');
    await waitFor(() => expect(api.getRequests('createDonation')).toHaveLength(1));

    stopRefusing();

    await screen.findByText(SUCCESS_TITLE);
    expect(api.donations.all).toHaveLength(1);
  });

  test('after an app restart mid-payment', async () => {
    const releaseResponses = api.holdResponses('createDonation');
    await renderDonate();
    await press('Donate €10');
    await waitForCharge();

    await renderApp({ services: { paymentSheet } });
    releaseResponses();

    expect(await screen.findByText(/^Your donation of €10 succeeded/)).toBeOnTheScreen();
    expect(paymentSheet.present).toHaveBeenCalledTimes(1);
    expect(api.donations.all).toHaveLength(1);
  });

  test('after the connection drops while the sheet is open', async () => {
    let closeSheet;
    paymentSheet.present.mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
    await renderDonate();
    await press('Donate €10');
    await setOffline(true);
    closeSheet({ nonce: 'test-nonce' });
    await screen.findByText(/as soon as the connection returns/);

    await setOffline(false);

    await screen.findByText(SUCCESS_TITLE);
    expect(api.donations.all).toHaveLength(1);
  });

  test('because a finished attempt leaves the device', async () => {
    await renderDonate();

    await press('Donate €10');

    await screen.findByText(SUCCESS_TITLE);
    expect(device.secureStore.has('donationAttempt')).toBe(false);
  });
});
