import { createHash } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { identify, press, renderInitiative, startIdentification } from '../jest/actions';
import { api, closeAuthBrowser, renderApp, setOffline } from '../jest/renderApp';

function createSignedInitiative(fields) {
  const user = api.users.create();
  const initiative = api.initiatives.create({ signature_count: 41, ...fields });
  const { receipt_code: receiptCode } = api.signatures.create(user, initiative);
  return { user, initiative, receiptCode };
}

async function openReceipt(signed = createSignedInitiative()) {
  await renderApp({ user: signed.user, url: `rosini://receipts/${signed.initiative.id}` });
  await screen.findByText(signed.receiptCode);
  return signed;
}

describe('receipt code', () => {
  test('is on the success screen', async () => {
    await renderInitiative(api.initiatives.create(), { user: api.users.create() });
    await press('Sign');
    await press('Confirm and sign');

    await screen.findByText(/You are signature no/);

    expect(screen.getByText(new RegExp(api.signatures.all[0].receipt_code))).toBeOnTheScreen();
  });

  test('opens from Signed, also offline', async () => {
    const { user, receiptCode } = createSignedInitiative();
    await renderApp({ user });
    await press('My activity', 'tab');
    await screen.findByText(receiptCode);
    await setOffline(true);

    await press(`Receipt ${receiptCode}`);

    expect(await screen.findByRole('button', { name: 'Check my signature' })).toBeDisabled();
  });

  test('is absent for a user who has not signed', async () => {
    const { id } = api.initiatives.create();

    await renderApp({ user: api.users.create(), url: `rosini://receipts/${id}` });

    expect(await screen.findByText('No receipt here')).toBeOnTheScreen();
  });
});

describe('check', () => {
  async function checkAlteredList(alterList) {
    const { initiative, receiptCode } = await openReceipt();
    const listText = api.campaign.buildReceiptList(initiative);
    api.campaign.setReceiptList(initiative, alterList(listText, receiptCode));
    await press('Check my signature');
  }

  async function checkSubmittedList(getDigestedText) {
    const signed = createSignedInitiative({ status: 'submitted' });
    const digestedText = getDigestedText(api.campaign.buildReceiptList(signed.initiative));
    signed.initiative.timeline.push({
      kind: 'submitted',
      occurred_at: new Date().toISOString(),
      note: null,
      receipt_list_sha256: createHash('sha256').update(digestedText).digest('hex'),
    });
    await openReceipt(signed);
    await press('Check my signature');
  }

  test('passes when the list holds the code and matches the count', async () => {
    await openReceipt();

    await press('Check my signature');

    expect(await screen.findByText('Your signature is counted')).toBeOnTheScreen();
    expect(screen.getByText('Codes in the list: 42, the same as the count.')).toBeOnTheScreen();
  });

  test('sends neither the token nor the code', async () => {
    const { receiptCode } = await openReceipt();

    await press('Check my signature');
    await screen.findByText('Your signature is counted');

    const requests = ['getReceiptList', 'getInitiative'].flatMap((id) => api.getRequests(id));
    expect(requests.filter((request) => request.token)).toEqual([]);
    expect(JSON.stringify(requests)).not.toContain(receiptCode);
  });

  test('fails when the code is missing', async () => {
    await checkAlteredList((listText, code) => listText.replace(code, 'ZZZZ-ZZZZ-ZZZZ-ZZZZ'));

    expect(await screen.findByText('Your code is not in the public list.')).toBeOnTheScreen();
  });

  test('fails when repeated lines pad the list to the count', async () => {
    await checkAlteredList((_, code) => `${code}\n`.repeat(42));

    expect(await screen.findByText('Codes in the list: 1, but the count is 42.')).toBeOnTheScreen();
  });

  test('passes when somebody signs during the download', async () => {
    const { initiative } = await openReceipt();
    const releaseList = api.holdResponses('getReceiptList');
    await press('Check my signature');
    await waitFor(() => expect(api.getRequests('getReceiptList')).toHaveLength(1));

    api.signatures.create(api.users.create(), initiative);
    releaseList();

    expect(await screen.findByText('Your signature is counted')).toBeOnTheScreen();
  });

  test('confirms the digest recorded at submission', async () => {
    await checkSubmittedList((listText) => listText);

    expect(await screen.findByText('The list is unchanged since submission.')).toBeOnTheScreen();
  });

  test('fails when the list changed after submission', async () => {
    await checkSubmittedList(() => 'another list');

    expect(await screen.findByText(/differs from the one recorded/)).toBeOnTheScreen();
  });

  test('reports a failed download as an error, not as a mismatch', async () => {
    await openReceipt();
    api.dropNextResponse('getReceiptList');

    await press('Check my signature');

    expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
    expect(screen.queryByText('The check did not pass')).not.toBeOnTheScreen();
  });
});

describe('withdrawal', () => {
  async function confirmWithdrawal() {
    await press('Withdraw signature');
    await press('Withdraw');
  }

  test('returns to the detail, with the lower count and the Sign button', async () => {
    await openReceipt();

    await confirmWithdrawal();

    expect(await screen.findByRole('button', { name: 'Sign' })).toBeOnTheScreen();
    expect(screen.getByText('41')).toBeOnTheScreen();
  });

  test('is not sent when the user keeps the signature', async () => {
    await openReceipt();
    await press('Withdraw signature');

    await press('Keep it');

    expect(api.getRequests('withdrawSignature')).toEqual([]);
  });

  test('continues after a new identification when the last one is too old', async () => {
    const { user } = await openReceipt();
    api.users.expireSigningWindow(user);
    await confirmWithdrawal();

    await identify(user);
    await press('Withdraw');

    expect(await screen.findByText('Signature withdrawn')).toBeOnTheScreen();
  });

  test('keeps the signature when that identification is cancelled', async () => {
    const { user, initiative } = await openReceipt();
    api.users.expireSigningWindow(user);
    await confirmWithdrawal();
    await startIdentification();

    await closeAuthBrowser();

    await screen.findByText('Identification cancelled');
    expect(api.signatures.find(user, initiative)).toBeDefined();
  });

  test('shows a refusal in the dialog', async () => {
    await openReceipt();
    api.refuse('withdrawSignature', { status: 503, code: 'unavailable', message: 'Busy.' });

    await confirmWithdrawal();

    expect(await screen.findByText('Busy.')).toBeOnTheScreen();
  });

  test('is not offered after collection has closed', async () => {
    await openReceipt(createSignedInitiative({ status: 'submitted' }));

    expect(screen.getByText(/can no longer be withdrawn/)).toBeOnTheScreen();
    expect(screen.queryByText('Withdraw signature')).not.toBeOnTheScreen();
  });
});
