import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderInitiative } from '../jest/actions';
import { createModerator } from '../jest/moderation';
import { api, renderApp, waitUntilStored } from '../jest/renderApp';

const NEWS_URL = 'rosini://news';

async function openComposer(services) {
  await renderApp({ user: createModerator(), url: NEWS_URL, services });
  await press('Write news');
}

async function writeItem(title = 'Spring report', body = 'Three initiatives were submitted.') {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Text'), body);
}

test('a visitor reads a news item and opens its initiative', async () => {
  const initiative = api.initiatives.create();
  const item = api.news.create({ initiative_id: initiative.id });
  await renderApp({ url: `${NEWS_URL}/${item.id}` });
  await screen.findByText(item.body);

  await press(initiative.title);

  expect(await screen.findByText(initiative.problem)).toBeOnTheScreen();
});

test('a double tap on a card opens the item once', async () => {
  const item = api.news.create({ title: 'Older news', body: 'The older text.' });
  api.news.create();
  await renderApp({ url: NEWS_URL });
  const card = await screen.findByRole('button', { name: /Older news/ });

  await act(async () => {
    fireEvent.press(card);
    fireEvent.press(card);
  });

  await screen.findByText(item.body);
  expect(screen.getAllByText(item.body, { includeHiddenElements: true })).toHaveLength(1);
});

test("the cards' dates follow a change of language", async () => {
  api.news.create({ published_at: '2027-01-05T10:00:00Z' });
  api.news.create();
  await renderApp({ url: NEWS_URL });
  await screen.findByText('5 Jan 2027');
  await press('Profile', 'tab');

  await press(/Language/);
  await press('Latviešu', 'radio');

  await press('Jaunumi', 'tab');
  expect(await screen.findByText('05.01.2027')).toBeOnTheScreen();
});

test('an initiative lists only its own news', async () => {
  const initiative = api.initiatives.create();
  api.news.create({ title: 'Linked news', initiative_id: initiative.id });
  api.news.create({ title: 'Other news' });

  await renderInitiative(initiative);

  expect(await screen.findByText('Linked news')).toBeOnTheScreen();
  expect(screen.queryByText('Other news')).toBeNull();
});

test('an item that was read opens offline after a restart', async () => {
  const item = api.news.create();
  await renderApp({ url: `${NEWS_URL}/${item.id}` });
  await waitUntilStored(item.body);

  await renderApp({ url: `${NEWS_URL}/${item.id}`, isOffline: true });

  expect(await screen.findByText(item.body)).toBeOnTheScreen();
});

test('a citizen is not offered the composer', async () => {
  await renderApp({ user: api.users.create(), url: NEWS_URL });

  await screen.findByText('No news yet');

  expect(screen.queryByRole('button', { name: 'Write news' })).toBeNull();
});

test('a published item appears in the list', async () => {
  await openComposer();
  await writeItem();

  await press('Preview');
  await press('Publish');

  await screen.findByText('News item published');
  expect(await screen.findByRole('button', { name: /Spring report/ })).toBeOnTheScreen();
});

test('a retry after a lost response publishes once', async () => {
  await openComposer();
  await writeItem();
  await press('Preview');
  api.dropNextResponse('publishNewsItem');
  await press('Publish');
  await screen.findByText(/Could not reach the server/);

  await press('Publish');

  await screen.findByText('News item published');
  expect(api.news.all).toHaveLength(1);
});

test('a title over the limit stays whole, with an error', async () => {
  const longTitle = 'ā'.repeat(121);
  await openComposer();
  await writeItem(longTitle);

  await press('Preview');

  expect(await screen.findByText('At most 120 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(longTitle);
});

test('a photo over the size limit is refused before the upload', async () => {
  await openComposer({ photoPicker: { pickPhoto: async () => ({ byteCount: 10_000_001 }) } });

  await press('Choose a cover photo');

  expect(await screen.findByText('The photo is larger than 10 MB')).toBeOnTheScreen();
  expect(api.getRequests('uploadNewsImage')).toEqual([]);
});

test('closing the composer asks before it discards text', async () => {
  await openComposer();
  await writeItem();

  await press('Close');
  await press('Keep writing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring report');
});

test('an edit shows on the detail screen', async () => {
  const item = api.news.create();
  await renderApp({ user: createModerator(), url: `${NEWS_URL}/${item.id}` });
  await press('Edit');
  await writeItem('Corrected title');

  await press('Preview');
  await press('Save changes');

  await screen.findByText('Changes saved');
  expect(screen.getByRole('heading', { name: 'Corrected title' })).toBeOnTheScreen();
});

test('a deleted item leaves the list', async () => {
  const item = api.news.create();
  await renderApp({ user: createModerator(), url: NEWS_URL });
  await press(new RegExp(item.title));

  await press('Delete');
  await press('Delete item');

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});
