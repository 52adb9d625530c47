const timers = new Set();

/** Records every later timeout and interval, for `clearTimers`. */
export function trackTimers() {
  for (const name of ['setTimeout', 'setInterval']) {
    const createTimer = global[name];
    global[name] = (...parameters) => {
      const timer = createTimer(...parameters);
      timers.add(timer);
      return timer;
    };
  }
}

/** Cancels the recorded timers, so that a stopped app cannot write to the next launch's storage. */
export function clearTimers() {
  timers.forEach(clearTimeout);
  timers.clear();
}
