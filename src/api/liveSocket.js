const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The server sends a message at least every 25 seconds, so a longer silence means a dead connection. */
const MESSAGE_TIMEOUT_MS = 60_000;

/** Doubles with each failure. The jitter spreads the clients that one server restart disconnected. */
function getRetryDelay(failureCount) {
  const maxDelay = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return maxDelay * (0.5 + Math.random() / 2);
}

/**
 * Keeps a WebSocket to `url` open, reconnecting with backoff. Returns the function that closes it.
 *
 * @param {string} url
 * @param {object} handlers
 * @param {(message: object) => void} handlers.onMessage Receives each decoded JSON message.
 * @param {() => void} handlers.onDisconnect Runs when a connection ends, for any reason.
 */
export function openLiveSocket(url, { onMessage, onDisconnect }) {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
      onDisconnect();
    }
  }

  function scheduleReconnect() {
    disconnect();
    restartTimer(connect, getRetryDelay(failureCount));
    failureCount += 1;
  }

  function connect() {
    socket = new WebSocket(url);
    // A close event follows every error, so that one handler covers both.
    socket.onerror = () => {};
    socket.onclose = scheduleReconnect;
    socket.onmessage = (event) => {
      failureCount = 0;
      restartTimer(scheduleReconnect, MESSAGE_TIMEOUT_MS);
      onMessage(JSON.parse(event.data));
    };
    restartTimer(scheduleReconnect, MESSAGE_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}
