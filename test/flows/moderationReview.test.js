import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Keyboard } from 'react-native';

import { toRigaDate } from '../../src/utils/dates';
import { identify, press, pullToRefresh } from '../jest/actions';
import {
  createModerator,
  listBodies,
  renderModeratedInitiative,
  renderModeration,
} from '../jest/moderation';
import { api, openUrl, renderApp, setOffline } from '../jest/renderApp';

const REMARK = 'Norādi, kurus reisus ieviest.';

const getDateInMonths = (monthCount) =>
  dayjs(toRigaDate(Date.now())).add(monthCount, 'month').format('YYYY-MM-DD');

async function typeRemark(remark) {
  await press('Reject');
  fireEvent.changeText(await screen.findByLabelText('Remark to the author'), remark);
}

test("a moderator's Profile shows the length of the queue, and opens it", async () => {
  const initiative = api.moderation.createInReview();
  await renderApp({ url: 'rosini://profile', user: createModerator() });

  await press(/1 to review/);

  expect(await screen.findByText(initiative.title)).toBeOnTheScreen();
  expect(screen.getByText('Waiting 2 days')).toBeOnTheScreen();
});

test("a citizen's Profile has no moderation section", async () => {
  await renderApp({ url: 'rosini://profile', user: api.users.create() });

  await screen.findByRole('button', { name: 'Sign out' });

  expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
  expect(api.getRequests('getQueueCounts')).toEqual([]);
});

test('a moderation link is refused to a citizen', async () => {
  await renderApp({ url: 'rosini://moderation', user: api.users.create() });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});

test('an approval publishes for 12 months and empties the queue', async () => {
  const initiative = api.moderation.createInReview({ revision: 4 });
  await renderModeration();
  await press(initiative.title);

  await press('Approve');
  await press('Publish');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(listBodies('approveInitiative')).toEqual([
    { revision: 4, topic: 'other', deadline_date: getDateInMonths(12) },
  ]);
});

test('an approval sends the chosen topic and deadline', async () => {
  await renderModeratedInitiative(api.moderation.createInReview());
  await press('Topic');
  await press('Culture', 'radio');
  await press('Deadline');
  await press('6 months');

  await press('Approve');
  await press('Publish');

  await screen.findByText('Initiative published');
  expect(listBodies('approveInitiative')).toEqual([
    { revision: 1, topic: 'culture', deadline_date: getDateInMonths(6) },
  ]);
});

test('the second of two moderators is told, and sees the first decision', async () => {
  const initiative = api.moderation.createInReview();
  await renderModeratedInitiative(initiative);
  await press('Approve');
  initiative.status = 'rejected';

  await press('Publish');

  expect(await screen.findByText('The initiative’s status has changed.')).toBeOnTheScreen();
  expect(await screen.findByText(/back with its author/)).toBeOnTheScreen();
});

test('a failed approval keeps the dialog open with the error', async () => {
  await renderModeratedInitiative(api.moderation.createInReview());
  api.refuse('approveInitiative', { status: 500, code: 'internal', message: 'Server failure' });

  await press('Approve');
  await press('Publish');

  expect(await screen.findByText('Server failure')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('the review shows earlier remarks', async () => {
  const rejection = { kind: 'rejected', note: REMARK, occurred_at: '2027-01-08T10:00:00Z' };

  await renderModeratedInitiative(api.moderation.createInReview({ review_history: [rejection] }));

  expect(screen.getByText(REMARK)).toBeOnTheScreen();
});

test('the review shows similar initiatives', async () => {
  const similar = api.initiatives.toSummary(api.initiatives.create());

  await renderModeratedInitiative(
    api.moderation.createInReview({ similar_initiatives: [similar] }),
  );

  expect(screen.getByText(similar.title)).toBeOnTheScreen();
});

test('a moderator cannot decide on their own initiative', async () => {
  await renderModeratedInitiative(api.moderation.createInReview({ is_own: true }));

  expect(screen.getByText(/your own initiative/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('offline, a decision needs a connection', async () => {
  await renderModeratedInitiative(api.moderation.createInReview());

  await setOffline(true);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a rejection sends the typed remark with a common reason, and returns to the queue', async () => {
  await renderModeratedInitiative(api.moderation.createInReview());
  await typeRemark(REMARK);

  await press('Personal data');
  await press('Return to the author');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(listBodies('rejectInitiative')).toEqual([
    {
      revision: 1,
      remark: `${REMARK}\n\nRemove the names and other personal details of private people.`,
    },
  ]);
});

test.each([
  ['blank', '  ', 'Tell the author what to change'],
  ['2,001-character', 'a'.repeat(2001), 'At most 2,000 characters'],
])('a %s remark is not sent', async (description, remark, expectedError) => {
  await renderModeratedInitiative(api.moderation.createInReview());
  await typeRemark(remark);

  await press('Return to the author');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(listBodies('rejectInitiative')).toEqual([]);
});

test('a retry after a revision conflict still names the revision that was read', async () => {
  const initiative = api.moderation.createInReview();
  await renderModeratedInitiative(initiative);
  await typeRemark(REMARK);
  Object.assign(initiative, { revision: 2, problem: 'Jauns teksts' });
  await press('Return to the author');
  await screen.findByText('Jauns teksts', { includeHiddenElements: true });

  await press('Return to the author');

  expect(await screen.findByText('The text has changed since you opened it.')).toBeOnTheScreen();
  expect(listBodies('rejectInitiative').at(-1)).toEqual({ revision: 1, remark: REMARK });
});

test('closing the form asks before discarding a remark', async () => {
  await renderModeratedInitiative(api.moderation.createInReview());
  await typeRemark(REMARK);

  await press('Close');
  await press('Discard');

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('a remark outlives an expired token', async () => {
  await renderModeratedInitiative(api.moderation.createInReview());
  await typeRemark(REMARK);
  api.users.revokeTokens();
  await press('Return to the author');

  await press('Identify yourself');
  await identify(createModerator());

  await screen.findByRole('button', { name: 'Return to the author' });
  expect(screen.getByLabelText('Remark to the author')).toHaveDisplayValue(REMARK);
});

test('a dialog does not cover the screen that a link opens', async () => {
  await renderModeratedInitiative(api.moderation.createInReview());
  await press('Approve');
  await screen.findByRole('button', { name: 'Publish' });

  await openUrl('rosini://how-it-works');

  await waitFor(() => expect(screen.queryByText('Publish')).not.toBeOnTheScreen());
});

test('a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderModeratedInitiative(api.moderation.createInReview());
  await typeRemark(REMARK);

  await press('Close');

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

test('a failed refresh of the queue says why', async () => {
  await renderModeration();
  await screen.findByText('Nothing to review');
  api.refuse('listQueue', { status: 429, code: 'rate_limited', message: 'Try later' });

  await pullToRefresh();

  expect(await screen.findByText('Try later')).toBeOnTheScreen();
});
