import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';

import { identify, press } from '../jest/actions';
import {
  continueToPreview,
  fillField,
  openProblemStep,
  openTitleStep,
  PROBLEM,
  renderMyInitiatives,
  SOLUTION,
  TITLE,
} from '../jest/draftActions';
import { api, renderApp, setOffline } from '../jest/renderApp';

test('a visitor identifies and continues to the first step', async () => {
  await renderApp();
  await press('Start an initiative');
  await press('Identify yourself');

  await identify(api.users.create());

  expect(await screen.findByText('Who can make this change?')).toBeOnTheScreen();
});

describe('Android’s back button', () => {
  let pressBackButton;

  beforeEach(async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderMyInitiatives({ user: api.users.create() });
    await openProblemStep();
    const [, handleBackPress] = addListener.mock.calls[0];
    pressBackButton = () => act(async () => handleBackPress());
  });

  test('returns to the previous step', async () => {
    await pressBackButton();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
  });

  test.each(['Edit: Addressee', 'Edit: Problem'])(
    'returns to the preview after "%s"',
    async (name) => {
      await continueToPreview();
      await press(name);

      await pressBackButton();

      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );

  test('stays on the preview during a submission', async () => {
    api.holdResponses('createInitiative');
    await continueToPreview();
    await press('Submit');
    await screen.findByRole('button', { name: 'Submit', busy: true });

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Edit: Title' })).toBeOnTheScreen();
  });
});

test('Next scrolls to a step that has an error', async () => {
  await renderMyInitiatives({ user: api.users.create() });
  await openProblemStep();
  fireEvent(screen.getByLabelText('Problem'), 'layout', { nativeEvent: { layout: { y: 700 } } });

  await press('Next');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 684 });
});

describe('a new initiative', () => {
  let user;

  beforeEach(async () => {
    user = api.users.create();
    await renderMyInitiatives({ user });
  });

  test('is sent for review with the typed text', async () => {
    await openProblemStep();
    await continueToPreview();

    await press('Submit');

    expect(await screen.findByText('Sent for review')).toBeOnTheScreen();
    expect(api.drafts.all).toMatchObject([
      { status: 'in_review', title: TITLE, problem: PROBLEM, solution: SOLUTION },
    ]);
  });

  test('shows the threshold of the municipality that a search without diacritics finds', async () => {
    const { signature_threshold: threshold } = api.municipalities.all.find(
      ({ name }) => name === 'Ķekavas novads',
    );
    await press('Start an initiative');
    await press(/Municipality/, 'radio');
    await fillField('Search municipalities', 'Kekava');

    await press(/Ķekavas novads/, 'radio');

    expect(await screen.findByRole('button', { name: /Ķekavas novads/ })).toHaveTextContent(
      new RegExp(`Needs ${threshold} signatures`),
    );
  });

  test('with a 50-character problem shows an error and keeps the text', async () => {
    const shortProblem = 'ā'.repeat(50);
    await openProblemStep();
    await fillField('Problem', shortProblem);

    await press('Next');

    expect(screen.getByText('At least 100 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Problem')).toHaveDisplayValue(shortProblem);
  });

  test('keeps a paste of 5,001 characters whole, with an error', async () => {
    const longProblem = 'ā'.repeat(5001);
    await openProblemStep();

    await fillField('Problem', longProblem);

    expect(screen.getByText('At most 5,000 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Problem')).toHaveDisplayValue(longProblem);
  });

  test('refuses a paste that is too large to store, and keeps the earlier text', async () => {
    await openProblemStep();
    await fillField('Problem', PROBLEM);

    await fillField('Problem', 'ā'.repeat(1_000_000));

    expect(screen.getByText(/too much text to paste/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Problem')).toHaveDisplayValue(PROBLEM);
  });

  test('to a municipality cannot continue until one is chosen', async () => {
    await press('Start an initiative');
    await press(/Municipality/, 'radio');
    await screen.findByLabelText('Search municipalities');
    await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

    await press('Next');

    expect(screen.getByText('Choose a municipality to continue')).toBeOnTheScreen();
  });

  test('suggests similar initiatives after the title', async () => {
    const similar = api.initiatives.create({ title: 'Garāks darba laiks bibliotēkām' });
    api.drafts.similar.push(similar);
    await openTitleStep();

    await fillField('Title', TITLE);

    expect(await screen.findByText('Similar initiatives')).toBeOnTheScreen();
    expect(screen.getByText(similar.title)).toBeOnTheScreen();
  });

  test('that is closed while blank leaves no draft', async () => {
    await openTitleStep();
    await fillField('Title', ' ');

    await press('Close');

    expect(await screen.findByText('What would you change?')).toBeOnTheScreen();
    expect(api.drafts.all).toEqual([]);
  });
});

describe('the preview', () => {
  let user;
  let draft;

  beforeEach(async () => {
    user = api.users.create();
    draft = api.drafts.create(user);
    await renderMyInitiatives({ user });
    await press('Edit');
    await screen.findByText('Check and submit');
  });

  test('changes the public name', async () => {
    await press(/This name will be public/);
    await fillField('Display name', 'Anna no Ogres');

    await press('Save name');

    expect(await screen.findByText('By Anna no Ogres')).toBeOnTheScreen();
  });

  test('shows a text that was edited from it', async () => {
    await press('Edit: Solution');
    await fillField('Solution', SOLUTION);

    await press('Back to the preview');

    expect(screen.getByText(SOLUTION)).toBeOnTheScreen();
  });

  test('disables Submit with “Needs connection” offline', async () => {
    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('keeps the text and shows the reason when the submission fails', async () => {
    api.refuse('updateInitiative', { message: 'Something went wrong on our side.' });

    await press('Submit');

    expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
    expect(screen.getByText(draft.problem)).toBeOnTheScreen();
  });

  test('succeeds without a second submission if the server already has the first', async () => {
    api.drafts.update(draft, { status: 'in_review' });

    await press('Submit');

    expect(await screen.findByText('Sent for review')).toBeOnTheScreen();
    expect(api.getRequests('updateInitiative').filter(({ body }) => body.submit)).toEqual([]);
  });

  test('stops a submission that conflicts with another phone', async () => {
    api.drafts.update(draft, { title: 'Nosaukums no cita tālruņa' });

    await press('Submit');

    expect(await screen.findByText('Both versions are kept')).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Submit', disabled: false });
    expect(api.drafts.all.map(({ status }) => status)).toEqual(['draft', 'draft']);
  });
});
