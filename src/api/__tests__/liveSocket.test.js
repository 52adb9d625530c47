import { openLiveSocket } from '../liveSocket';

let sockets;
let closeLiveSocket;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    const socket = { close: jest.fn(), openTime: Date.now() };
    sockets.push(socket);
    return socket;
  });
  closeLiveSocket = openLiveSocket('ws://127.0.0.1/live', {
    onMessage: jest.fn(),
    onDisconnect: jest.fn(),
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Closes the latest socket from the server's side, and returns the delay until the next one. */
function measureReconnectDelay() {
  const closeTime = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return sockets.at(-1).openTime - closeTime;
}

test('the reconnect delay doubles up to 30 seconds', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('jitter shortens the delay by up to a half', () => {
  Math.random.mockReturnValue(0);

  expect(measureReconnectDelay()).toBe(500);
});

test('a message resets the delay', () => {
  measureReconnectDelay();
  measureReconnectDelay();

  sockets.at(-1).onmessage({ data: '{}' });

  expect(measureReconnectDelay()).toBe(1000);
});

test('a connection without a message for a minute is replaced', () => {
  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('closing cancels a scheduled reconnect', () => {
  sockets[0].onclose();

  closeLiveSocket();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
