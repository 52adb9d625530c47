import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { ScrollView } from 'react-native';

import { identify, press, renderInitiative } from '../jest/actions';
import { api, openUrl, renderApp } from '../jest/renderApp';

jest.mock('expo-haptics');

const REQUEST_TIMEOUT_MS = 15_000;

/** Opens Sign confirm as a user who has just identified. */
async function openSignConfirm(user = api.users.create(), initiative = api.initiatives.create()) {
  await renderInitiative(initiative, { user });
  await press('Sign');
  await screen.findByRole('button', { name: 'Confirm and sign' });
  return { user, initiative };
}

async function signOpenInitiative() {
  await press('Sign');
  await press('Confirm and sign');
  await press('Done');
}

test('a visitor finds an initiative, identifies and signs', async () => {
  const user = api.users.create();
  const initiative = api.initiatives.create({ signature_count: 41 });
  await renderApp();

  await press(initiative.title);
  await press('Sign');
  await identify(user);
  await press('Confirm and sign');

  expect(await screen.findByText('Thank you, Anna')).toBeOnTheScreen();
  expect(screen.getByText('You are signature no. 42')).toBeOnTheScreen();
  expect(api.signatures.find(user, initiative)).toBeDefined();
});

test('a signature gives haptic feedback', async () => {
  await openSignConfirm();

  await press('Confirm and sign');

  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledWith('success'));
});

test("the success screen shares the initiative's link", async () => {
  const share = { shareLink: jest.fn() };
  const initiative = api.initiatives.create();
  await renderInitiative(initiative, { user: api.users.create(), services: { share } });
  await press('Sign');
  await press('Confirm and sign');

  await press('Share this initiative');

  expect(share.shareLink).toHaveBeenCalledWith({
    title: initiative.title,
    url: initiative.share_url,
  });
});

test('the list shows the new count without a request', async () => {
  const initiative = api.initiatives.create({ signature_count: 41 });
  await renderApp({ user: api.users.create() });
  await press(initiative.title);
  api.holdResponses('listInitiatives');

  await signOpenInitiative();
  await press('Back');

  expect(await screen.findByRole('button', { name: initiative.title })).toHaveTextContent(
    /42\s*of/,
  );
});

test.each(['Signed', 'Following'])(
  'the %s list, loaded before the signature, shows the initiative with the new count',
  async (segmentName) => {
    const initiative = api.initiatives.create({ signature_count: 41 });
    await renderApp({ user: api.users.create(), url: 'rosini://activity' });
    await press(segmentName, 'tab');
    await screen.findByRole('button', { name: 'Browse initiatives' });
    await openUrl(initiative.share_url);

    await signOpenInitiative();
    await press('Back');

    const card = await screen.findByRole('button', { name: initiative.title });
    expect(card).toHaveTextContent(/42\s*of/);
  },
);

test('a second signature within 10 minutes needs no second identification', async () => {
  const [firstInitiative, secondInitiative] = [api.initiatives.create(), api.initiatives.create()];
  await renderInitiative(firstInitiative);
  await press('Sign');
  await identify(api.users.create());
  await press('Confirm and sign');
  await press('Done');
  await press('Back');

  await press(secondInitiative.title);
  await signOpenInitiative();

  expect(api.signatures.all).toHaveLength(2);
  expect(api.identity.sessions).toHaveLength(1);
});

test('Sign leads to Identify when the identification is older than 10 minutes', async () => {
  const user = api.users.create();
  api.users.expireSigningWindow(user);
  await renderInitiative(api.initiatives.create(), { user });

  await press('Sign');

  expect(await screen.findByRole('button', { name: 'Swedbank' })).toBeOnTheScreen();
});

test('an identification that expires on Sign confirm resumes at the same initiative', async () => {
  const { user, initiative } = await openSignConfirm();
  api.users.expireSigningWindow(user);
  await press('Confirm and sign');

  await press('Identify again');
  await identify(user);
  await press('Confirm and sign');

  await screen.findByText('Thank you, Anna');
  expect(api.signatures.find(user, initiative)).toBeDefined();
});

test('a signature made elsewhere shows its date and no success screen', async () => {
  const { user, initiative } = await openSignConfirm();
  api.signatures.create(user, initiative, { signed_at: '2026-05-04T09:00:00Z' });

  await press('Confirm and sign');

  expect(await screen.findByText('You already signed this on 4 May 2026')).toBeOnTheScreen();
  expect(screen.queryByText(/Thank you/)).not.toBeOnTheScreen();
});

test('a collection that closes on Sign confirm shows "Collection closed"', async () => {
  const { initiative } = await openSignConfirm();
  initiative.deadline = new Date().toISOString();

  await press('Confirm and sign');

  await screen.findByRole('button', { name: 'Back to the initiative' });
  expect(screen.getByText('Collection closed')).toBeOnTheScreen();
});

test('Confirm is disabled while the request is pending', async () => {
  await openSignConfirm();
  api.holdResponses('createSignature');

  await press('Confirm and sign');

  const button = screen.getByRole('button', { name: 'Confirm and sign' });
  await waitFor(() => expect(button).toBeDisabled());
});

test('a retry after a timeout ends on "Signed on"', async () => {
  await openSignConfirm();
  const releaseResponses = api.holdResponses('createSignature');
  // A status request would report the signature before the user could retry.
  const stopRefusing = api.refuse('getSigningStatus');
  await press('Confirm and sign');
  await screen.findByText(
    'The server took too long to answer.',
    {},
    { timeout: 2 * REQUEST_TIMEOUT_MS },
  );
  releaseResponses();
  stopRefusing();

  await press('Retry');

  expect(await screen.findByRole('button', { name: /^Signed on/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Thank you/)).not.toBeOnTheScreen();
  expect(api.signatures.all).toHaveLength(1);
});

test('a lost response ends on "Signed on" without a retry', async () => {
  await openSignConfirm();
  api.dropNextResponse('createSignature');

  await press('Confirm and sign');

  expect(await screen.findByRole('button', { name: /^Signed on/ })).toBeOnTheScreen();
});

describe('a requirement that the identification does not prove', () => {
  beforeEach(async () => {
    const user = api.users.create({ birth_date: null });
    api.signatures.setEligibility(user, { requiredAffirmations: ['age'] });
    await openSignConfirm(user);
  });

  test('blocks signing until it is affirmed', async () => {
    await press('Confirm and sign');

    expect(await screen.findByText(/tick each statement/)).toBeOnTheScreen();
    expect(api.getRequests('createSignature')).toEqual([]);
  });

  test('is scrolled into view when it blocks signing', async () => {
    fireEvent(await screen.findByRole('checkbox'), 'layout', {
      nativeEvent: { layout: { y: 900 } },
    });

    await press('Confirm and sign');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 884 });
  });

  test('is sent with the signature once affirmed', async () => {
    await press('I am at least 16 years old.', 'checkbox');
    await press('Confirm and sign');

    await screen.findByText('Thank you, Anna');
    expect(api.getRequests('createSignature')[0].body).toEqual({ affirmations: ['age'] });
  });
});
