import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { press, renderInitiative } from '../jest/actions';
import { api, renderApp } from '../jest/renderApp';

// Both spies call the real code. Every text of the app, and each drawing of the chart, passes one.
const mockOnTextRender = jest.fn();
const mockOnChartRender = jest.fn();

jest.mock('../../src/components/AppText', () => {
  const actual = jest.requireActual('../../src/components/AppText');
  function AppText(props) {
    mockOnTextRender(props.children);
    return actual.AppText(props);
  }
  return { ...actual, AppText };
});

jest.mock('../../src/utils/momentum', () => {
  const actual = jest.requireActual('../../src/utils/momentum');
  function buildCumulativePoints(...parameters) {
    mockOnChartRender();
    return actual.buildCumulativePoints(...parameters);
  }
  return { ...actual, buildCumulativePoints };
});

const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

async function openLiveDetail(fields) {
  const initiative = api.initiatives.create({ signature_count: 41, ...fields });
  await renderInitiative(initiative);
  await screen.findByText('Live');
  return initiative;
}

test('the detail shows a new count without a refresh', async () => {
  const initiative = await openLiveDetail();

  api.campaign.broadcastChanges(initiative, { signature_count: 42 });

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

test('a live count renders only the count card again', async () => {
  const initiative = await openLiveDetail({ deadline: '2099-03-01T22:00:00Z' });
  await screen.findByRole('img', { name: /Chart of signatures/ });
  api.campaign.broadcastChanges(initiative, { signature_count: 42 });
  await screen.findByText('42');
  mockOnTextRender.mockClear();
  mockOnChartRender.mockClear();

  api.campaign.broadcastChanges(initiative, { signature_count: 43 });
  await screen.findByText('43');

  expect(mockOnTextRender.mock.calls.flat()).toEqual([
    '43',
    'of 10,000 signatures',
    'Live',
    '9,957 to go',
    'Until 1 Mar 2099',
  ]);
  expect(mockOnChartRender).not.toHaveBeenCalled();
});

test('a live change of status loads the new detail', async () => {
  const initiative = await openLiveDetail();

  api.campaign.broadcastChanges(initiative, { status: 'submitted' });

  expect(await screen.findByRole('button', { name: 'Collection closed' })).toBeOnTheScreen();
});

test('the list keeps the last live count', async () => {
  const initiative = api.initiatives.create({ signature_count: 41 });
  await renderApp();
  await press(initiative.title);
  await screen.findByText('Live');
  api.campaign.broadcastChanges(initiative, { signature_count: 42 });
  await screen.findByText('42');

  await press('Back');

  expect(await screen.findByText('42 of 10,000')).toBeOnTheScreen();
});

test('the connection closes in the background', async () => {
  await openLiveDetail();

  await setAppState('background');

  await waitFor(() => expect(api.campaign.viewers.size).toBe(0));
});

test('the connection reopens in the foreground', async () => {
  await openLiveDetail();
  await setAppState('background');
  await waitFor(() => expect(api.campaign.viewers.size).toBe(0));

  await setAppState('active');

  await waitFor(() => expect(api.campaign.viewers.size).toBe(1));
});

test('the connection closes while another screen covers the detail', async () => {
  await openLiveDetail();

  await press('Sign');

  await waitFor(() => expect(api.campaign.viewers.size).toBe(0));
});

test('a lost connection is reopened, and brings the count that it missed', async () => {
  const initiative = await openLiveDetail();

  api.closeConnections();
  initiative.signature_count = 50;

  expect(await screen.findByText('50')).toBeOnTheScreen();
});

test('a closed initiative opens no connection', async () => {
  await renderInitiative(api.initiatives.create({ status: 'expired', signature_count: 41 }));
  await screen.findByRole('img', { name: /Chart of signatures/ });

  expect(api.campaign.viewers.size).toBe(0);
});
