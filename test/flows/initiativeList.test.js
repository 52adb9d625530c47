import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { press, pullToRefresh } from '../jest/actions';
import { api, renderApp } from '../jest/renderApp';

const EMPTY_TEXT = 'No initiatives match these filters.';

const getLastQuery = () => api.getRequests('listInitiatives').at(-1).query;

test('a card shows the title, target, status and progress', async () => {
  api.initiatives.create({ title: 'Ceļu remonts', municipality_id: 21, signature_count: 42 });

  await renderApp();

  const card = await screen.findByRole('button', { name: /Ceļu remonts/ });
  expect(card).toHaveTextContent(/Ķekavas novads/);
  expect(card).toHaveTextContent(/Collecting/);
  expect(card).toHaveTextContent(/42\s*of 300/);
});

test('the list is empty when nothing is published', async () => {
  await renderApp();

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('the most signed initiative of the week is the trending card', async () => {
  api.initiatives.create({ title: 'Ceļu remonts', trending_score: 5 });
  api.initiatives.create({ title: 'Skolu ēdināšana', trending_score: 90 });

  await renderApp();

  const card = await screen.findByRole('button', { name: /Most signed this week/ });
  expect(card).toHaveTextContent(/Skolu ēdināšana/);
});

test('a device language other than English gives Latvian', async () => {
  await renderApp({ language: 'de' });

  expect(await screen.findByRole('tab', { name: 'Iniciatīvas' })).toBeOnTheScreen();
});

test('the status filter replaces the collecting initiatives', async () => {
  api.initiatives.create({ title: 'Ceļu remonts' });
  api.initiatives.create({ title: 'Depozīta sistēma', status: 'accepted' });
  await renderApp();
  await screen.findByText('Ceļu remonts');

  await press('Status: Collecting');
  await press('Accepted', 'radio');

  expect(await screen.findByText('Depozīta sistēma')).toBeOnTheScreen();
  expect(screen.queryByText('Ceļu remonts')).not.toBeOnTheScreen();
});

test.each([
  ['Addressed to', 'Saeima', { target_type: 'parliament' }],
  ['Addressed to', 'Ķekavas novads', { target_type: 'municipality', municipality_id: '21' }],
  ['Topic', 'Health', { topic: 'health' }],
  ['Sort by: Trending', 'Closing soon', { sort: 'closing_soon' }],
])('the option "%s" > "%s" is sent to the server', async (chipName, optionName, expectedQuery) => {
  await renderApp();

  await press(chipName);
  await press(optionName, 'radio');

  await waitFor(() => expect(getLastQuery()).toMatchObject(expectedQuery));
});

test('quick typing sends one search request', async () => {
  api.initiatives.create({ title: 'Ceļu remonts' });
  api.initiatives.create({ title: 'Skolu ēdināšana' });
  await renderApp();
  await screen.findByText('Ceļu remonts');
  const searchField = screen.getByLabelText('Search initiatives');

  for (const text of ['s', 'sk', 'skolu']) fireEvent.changeText(searchField, text);

  await waitFor(() => expect(getLastQuery().search).toBe('skolu'));
  await waitFor(() => expect(screen.queryByText('Ceļu remonts')).not.toBeOnTheScreen());
  expect(api.getRequests('listInitiatives').filter(({ query }) => query.search)).toHaveLength(1);
});

test('Clear filters restores the list after a search without results', async () => {
  api.initiatives.create({ title: 'Ceļu remonts' });
  await renderApp();
  await userEvent.paste(await screen.findByLabelText('Search initiatives'), 'metro');

  await press('Clear filters');

  expect(await screen.findByText('Ceļu remonts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search initiatives')).toHaveDisplayValue('');
});

test('pull to refresh shows a newly published initiative', async () => {
  await renderApp();
  await screen.findByText(EMPTY_TEXT);
  api.initiatives.create({ title: 'Ceļu remonts' });

  await pullToRefresh();

  expect(await screen.findByText('Ceļu remonts')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const initiatives = Array.from({ length: 21 }, () => api.initiatives.create());
  await renderApp();
  await screen.findByText(initiatives[0].title);

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(21));
});

test('Retry loads the list after a server error', async () => {
  api.initiatives.create({ title: 'Ceļu remonts' });
  const stopRefusing = api.refuse('listInitiatives');
  await renderApp();
  await screen.findByText('Could not load this');
  stopRefusing();

  await press('Retry');

  expect(await screen.findByText('Ceļu remonts')).toBeOnTheScreen();
});
