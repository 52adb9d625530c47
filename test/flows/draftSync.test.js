import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { identify, press } from '../jest/actions';
import {
  editTitle,
  fillField,
  openProblemStep,
  openTitleStep,
  renderMyInitiatives,
  TITLE,
} from '../jest/draftActions';
import { api, setOffline, waitUntilStored } from '../jest/renderApp';

const PARTIAL_PROBLEM = 'Pēdējais autobuss atiet 18.10';
const OTHER_PHONE_TITLE = 'Nosaukums no cita tālruņa';

let user;

const listServerTitles = () => api.drafts.all.map(({ title }) => title);

async function listDraftStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('drafts/'));
}

/** Writes a draft with a title while the server refuses to store it, and leaves the wizard. */
async function writeUnsavedDraft() {
  const stopRefusing = api.refuse('createInitiative');
  await renderMyInitiatives({ user });
  await openTitleStep();
  await fillField('Title', TITLE);
  await press('Save');
  await waitFor(() => expect(api.getRequests('createInitiative')).toHaveLength(1));
  stopRefusing();
}

beforeEach(() => {
  user = api.users.create();
});

describe('typed text', () => {
  beforeEach(async () => {
    await renderMyInitiatives({ user });
    await openProblemStep();
  });

  test('survives going back, going forward and an offline restart', async () => {
    await fillField('Problem', PARTIAL_PROBLEM);
    await press('Back');
    await press('Next');
    await waitUntilStored(PARTIAL_PROBLEM);

    await renderMyInitiatives({ isOffline: true });
    await press('Edit');

    expect(await screen.findByLabelText('Problem')).toHaveDisplayValue(PARTIAL_PROBLEM);
  });

  test('reaches the server after a pause, with the wizard still open', async () => {
    await fillField('Problem', PARTIAL_PROBLEM);

    expect(await screen.findByText('Step 3 of 5 · Draft saved')).toBeOnTheScreen();
    expect(api.drafts.all).toMatchObject([{ status: 'draft', problem: PARTIAL_PROBLEM }]);
  });

  test('reaches the server when the connection returns', async () => {
    await setOffline(true);
    await fillField('Problem', PARTIAL_PROBLEM);
    await press('Save');
    await screen.findByText('Draft saved on this phone');

    await setOffline(false);

    await waitFor(() => expect(api.drafts.all).toMatchObject([{ problem: PARTIAL_PROBLEM }]));
  });

  test('over the limit survives a restart, and is never sent', async () => {
    const longProblem = 'ā'.repeat(5001);
    await fillField('Problem', longProblem);
    await waitUntilStored(longProblem);

    await renderMyInitiatives();
    await press('Edit');

    expect(await screen.findByLabelText('Problem')).toHaveDisplayValue(longProblem);
    expect(api.drafts.all.map(({ problem }) => problem)).not.toContain(longProblem);
  });

  test('during a save is sent in the next one', async () => {
    const releaseResponse = api.holdResponses('createInitiative');
    await waitFor(() => expect(api.drafts.all).toHaveLength(1));
    await fillField('Problem', PARTIAL_PROBLEM);

    releaseResponse();

    await waitFor(() => expect(api.drafts.all).toMatchObject([{ problem: PARTIAL_PROBLEM }]));
  });

  test('after a lost response updates the same initiative', async () => {
    api.dropNextResponse('createInitiative');
    await waitFor(() => expect(api.drafts.all).toHaveLength(1));

    await fillField('Problem', PARTIAL_PROBLEM);

    await waitFor(() => expect(api.drafts.all).toMatchObject([{ problem: PARTIAL_PROBLEM }]));
  });

  test('after a save that a restart interrupted updates the same initiative', async () => {
    const releaseResponse = api.holdResponses('createInitiative');
    await waitFor(() => expect(api.drafts.all).toHaveLength(1));
    await fillField('Problem', PARTIAL_PROBLEM);
    await waitUntilStored(PARTIAL_PROBLEM);

    await renderMyInitiatives();
    releaseResponse();

    await waitFor(() => expect(api.drafts.all).toMatchObject([{ problem: PARTIAL_PROBLEM }]));
  });

  test('that the phone cannot store is reported', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await setOffline(true);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await fillField('Problem', PARTIAL_PROBLEM);

    expect(await screen.findByText(/This phone could not save/)).toBeOnTheScreen();
  });

  test('leaves the phone’s drafts once the server lists it', async () => {
    await press('Save');

    await waitFor(async () => expect(await listDraftStorageKeys()).toEqual([]));
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test('that the server refuses stays on the phone, with the reason', async () => {
    api.refuse('createInitiative', { status: 409, code: 'draft_limit_reached', message: 'Full.' });

    await press('Save');

    expect(await screen.findByText('Full.')).toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test('is still in the wizard after an expired token is replaced', async () => {
    const stopRefusing = api.refuse('createInitiative', { status: 401, code: 'unauthenticated' });
    await fillField('Problem', PARTIAL_PROBLEM);
    await press('Identify yourself');
    stopRefusing();

    await identify(user);

    expect(await screen.findByLabelText('Problem')).toHaveDisplayValue(PARTIAL_PROBLEM);
  });
});

describe('an offline edit', () => {
  let draft;

  beforeEach(async () => {
    draft = api.drafts.create(user);
    await renderMyInitiatives({ user });
    await screen.findByText(draft.title);
    await setOffline(true);
    await editTitle(TITLE);
    await press('Save');
  });

  test('and an edit on another phone both survive', async () => {
    api.drafts.update(draft, { title: OTHER_PHONE_TITLE });

    await setOffline(false);

    await waitFor(() => expect(listServerTitles()).toEqual([TITLE, OTHER_PHONE_TITLE]));
    expect(await screen.findByText(OTHER_PHONE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Both versions are kept')).toBeOnTheScreen();
  });

  test('becomes a new draft if another phone submitted the initiative', async () => {
    api.drafts.update(draft, { status: 'in_review' });

    await setOffline(false);

    await waitFor(() => expect(listServerTitles()).toEqual([TITLE, draft.title]));
  });

  test('makes no copy if another phone saved the same text', async () => {
    api.drafts.update(draft, { title: 'Starpversija' });
    api.drafts.update(draft, { title: TITLE });

    await setOffline(false);

    await waitFor(async () => expect(await listDraftStorageKeys()).toEqual([]));
    expect(listServerTitles()).toEqual([TITLE]);
  });

  test('survives a deletion on another phone', async () => {
    api.drafts.remove(draft);

    await setOffline(false);

    await waitFor(() => expect(listServerTitles()).toEqual([TITLE]));
  });
});

describe('an unsaved draft', () => {
  beforeEach(writeUnsavedDraft);

  test('is neither shown to nor sent by the next user of the phone', async () => {
    await renderMyInitiatives({ user: api.users.create() });

    expect(await screen.findByText('What would you change?')).toBeOnTheScreen();
    expect(api.drafts.all).toEqual([]);
  });

  test('is sent when its author identifies again after signing out', async () => {
    await press('Profile', 'tab');
    await press('Sign out');
    await press('Identify yourself');

    await identify(user);

    await waitFor(() => expect(listServerTitles()).toEqual([TITLE]));
  });

  test('is restored although another stored draft is unreadable', async () => {
    await AsyncStorage.setItem(`drafts/${user.id}/corrupt`, '{"version":1,"val');

    await renderMyInitiatives({ isOffline: true });

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });
});
