import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl, Text } from 'react-native';

import { QueryList } from '..';
import { ApiError } from '../../api/ApiError';
import { renderComponent } from './renderComponent';

const TIMEOUT_ERROR = new ApiError({ code: 'timeout', message: 'The server took too long.' });

const createPages = (...pages) => ({
  pages: pages.map((ids) => ({ items: ids.map((id) => ({ id })) })),
});

async function renderList(queryState, options) {
  const query = { refetch: jest.fn(), fetchNextPage: jest.fn(), ...queryState };
  await renderComponent(
    <QueryList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>Empty</Text>}
    />,
    options,
  );
  return query;
}

test('shows a skeleton while the first page loads', async () => {
  await renderList({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state for a page without items', async () => {
  await renderList({ data: createPages([]) });

  expect(screen.getByText('Empty')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  await renderList({}, { isOnline: false });

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('retries a failed first page', async () => {
  const query = await renderList({ isError: true, error: TIMEOUT_ERROR });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached items when a refetch fails', async () => {
  await renderList({ data: createPages(['first']), isError: true, error: TIMEOUT_ERROR });

  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('shows an item that is on two pages once', async () => {
  await renderList({ data: createPages(['first', 'second'], ['second']) });

  expect(screen.getAllByText('second')).toHaveLength(1);
});

test('loads the next page at the end of the list', async () => {
  const query = await renderList({ data: createPages(['first']), hasNextPage: true });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('retries a failed next page', async () => {
  const query = await renderList({
    data: createPages(['first']),
    isFetchNextPageError: true,
    error: TIMEOUT_ERROR,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('refetches on a pull', async () => {
  const query = await renderList({ data: createPages(['first']) });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(query.refetch).toHaveBeenCalledTimes(1);
});
