import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { getDatabaseUrl, queryDatabase } from './database';
import { DEV_SERVER_EXECUTABLE, SERVER_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 50;

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** A process of the Go dev server on a loopback port, and a client for its routes. */
export class DevServer {
  /** The base URL, set by the first `start`. */
  url;
  /** What the process wrote to stdout and stderr. */
  log = '';

  #databaseName;
  #environment;
  #process;

  constructor(databaseName, environment) {
    this.#databaseName = databaseName;
    this.#environment = environment;
  }

  /** Starts the process and waits until it is healthy. After `stop`, it keeps the same URL. */
  async start() {
    this.url ??= `http://127.0.0.1:${await findFreePort()}`;
    this.#process = spawn(DEV_SERVER_EXECUTABLE, {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(this.#databaseName),
        HTTP_ADDRESS: new URL(this.url).host,
        DEV_SEED: 'false',
        DEV_RATE_LIMIT: 'false',
        ...this.#environment,
      },
    });
    for (const stream of [this.#process.stdout, this.#process.stderr]) {
      stream.on('data', (chunk) => (this.log += chunk));
    }
    await this.#waitUntilHealthy();
  }

  async stop() {
    if (!this.#isRunning()) return;
    this.#process.kill('SIGKILL');
    await once(this.#process, 'exit');
  }

  /** Sends a JSON request and returns `{status, body}`, whatever the status. */
  async send(method, path, { token, body, headers } = {}) {
    const response = await fetch(this.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  /** Sends a JSON request and returns the body. Throws unless the status is 2xx. */
  async call(method, path, options) {
    const { status, body } = await this.send(method, path, options);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** Runs SQL on the server's database and returns the rows. */
  query(sql, parameters) {
    return queryDatabase(this.#databaseName, sql, parameters);
  }

  /** Inserts an initiative, by default a collecting one, and returns `{id, ...fields}`. */
  async createInitiative(fields = {}) {
    return { ...fields, ...(await this.call('POST', '/dev/initiatives', { body: fields })) };
  }

  /** Identifies a person from persons.js without the provider's page. Returns `{token, user}`. */
  createSession(person) {
    return this.call('POST', '/dev/sessions', { body: person });
  }

  /** Signs with every statement affirmed, and returns `{status, body}`. */
  sendSignature(initiativeId, { token }) {
    const body = { affirmations: ['age', 'citizenship', 'residency'] };
    return this.send('POST', `/initiatives/${initiativeId}/signatures`, { token, body });
  }

  setClock(now) {
    return this.call('POST', '/dev/clock', { body: { now } });
  }

  runNightlyJobs() {
    return this.call('POST', '/dev/jobs/nightly');
  }

  #isRunning() {
    return this.#process.exitCode === null && this.#process.signalCode === null;
  }

  async #waitUntilHealthy() {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (this.#isRunning() && Date.now() < deadline) {
      // The connection is refused until the server has migrated and listens.
      const response = await this.send('GET', '/health').catch(() => null);
      if (response?.status === 200) return;
      await sleep(HEALTH_POLL_INTERVAL_MS);
    }
    await this.stop();
    throw new Error(`The dev server at ${this.url} did not become healthy:\n${this.log}`);
  }
}
