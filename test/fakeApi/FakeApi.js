import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import express from 'express';
import { WebSocketServer } from 'ws';

import {
  getOperation,
  getSuccessStatus,
  listRequestViolations,
  listResponseViolations,
} from './contract';
import { ApiResponse, createRefusal } from './responses';

const ROUTES_DIRECTORY = path.join(__dirname, 'routes');

const resources = fs.readdirSync(ROUTES_DIRECTORY).map((fileName) => ({
  name: path.basename(fileName, '.js'),
  register: require(path.join(ROUTES_DIRECTORY, fileName)).default,
}));

/**
 * An in-memory Rosini API on a loopback port, checked against server/api/openapi.yaml.
 *
 * Each file in routes/ default-exports `register(api)`. It calls `api.handle` for its operations
 * and returns its state and test helpers, which become `api.<file name>`.
 */
export class FakeApi {
  /** The base URL, set by `start`. */
  url;
  /** While false, every connection is closed without a response. */
  isReachable = true;
  /** The requests and responses that broke the contract. */
  violations = [];

  #router = express.Router();
  #server;
  #webSocketServer = new WebSocketServer({ noServer: true });
  #webSocketHandlers = new Map();
  #requests = [];
  #refusals = new Map();
  #heldResponses = new Map();
  #droppedResponses = new Set();

  async start() {
    for (const { name, register } of resources) this[name] = register(this);

    const app = express()
      .use((request, response, next) => (this.isReachable ? next() : request.socket.destroy()))
      .use(express.json(), express.raw({ type: '*/*', limit: '20mb' }), this.#router)
      .use((request, response) => {
        this.violations.push(`${request.method} ${request.path} has no handler in routes/`);
        response.sendStatus(501);
      });

    this.#server = http.createServer(app).listen(0, '127.0.0.1');
    this.#server.on('upgrade', (request, socket, head) => this.#upgrade(request, socket, head));
    await once(this.#server, 'listening');
    this.url = `http://127.0.0.1:${this.#server.address().port}`;
  }

  async stop() {
    this.#server.close();
    this.closeConnections();
    await once(this.#server, 'close');
  }

  /** Closes all open HTTP and WebSocket connections. */
  closeConnections() {
    this.#server.closeAllConnections();
    for (const socket of this.#webSocketServer.clients) socket.terminate();
  }

  /**
   * Serves an operation at the path, and with the security, that the contract gives it.
   * `handler({params, query, body, headers, user, token})` returns the body or an `ApiResponse`.
   */
  handle(operationId, handler) {
    const operation = getOperation(operationId);
    this.#router[operation.method](operation.routePath, async (request, response) => {
      this.#recordViolations(operationId, listRequestViolations(operation, request));
      const result = await this.#createResponse(operation, handler, request);
      this.#recordViolations(operationId, listResponseViolations(operation, result));

      await this.#heldResponses.get(operationId);
      if (this.#droppedResponses.delete(operationId)) request.socket.destroy();
      else response.status(result.status).set(result.headers).send(result.body);
    });
  }

  /** Accepts WebSocket connections for an operation, and calls `handler(socket, request)`. */
  handleWebSocket(operationId, handler) {
    const pathPattern = getOperation(operationId).routePath.replace(/:\w+/g, '[^/]+');
    this.#webSocketHandlers.set(new RegExp(`^${pathPattern}(\\?|$)`), handler);
  }

  /** Returns the requests that an operation received, oldest first. */
  getRequests(operationId) {
    return this.#requests.filter((request) => request.operationId === operationId);
  }

  /** Refuses an operation, without running its handler, until the returned function is called. */
  refuse(
    operationId,
    { status = 500, code = 'internal', message = 'Server error.', ...details } = {},
  ) {
    this.#refusals.set(getOperation(operationId), createRefusal(status, code, message, details));
    return () => this.#refusals.delete(getOperation(operationId));
  }

  /** Runs an operation's handler, but delays its responses until the returned function is called. */
  holdResponses(operationId) {
    let release;
    this.#heldResponses.set(operationId, new Promise((resolve) => (release = resolve)));
    return release;
  }

  /** Runs an operation's handler, then closes the connection in place of its next response. */
  dropNextResponse(operationId) {
    this.#droppedResponses.add(operationId);
  }

  async #createResponse(operation, handler, { params, query, body, headers }) {
    const token = headers.authorization?.replace('Bearer ', '');
    const user = this.users.findByToken(token);
    const request = { params: { ...params }, query: { ...query }, body, headers, user, token };
    this.#requests.push({ operationId: operation.operationId, ...request });

    const result =
      this.#refusals.get(operation) ?? checkSecurity(operation, user) ?? (await handler(request));
    return result instanceof ApiResponse
      ? result
      : new ApiResponse(getSuccessStatus(operation), result);
  }

  #upgrade(request, socket, head) {
    const [, handler] = [...this.#webSocketHandlers].find(([url]) => url.test(request.url)) ?? [];
    if (!handler || !this.isReachable) socket.destroy();
    else this.#webSocketServer.handleUpgrade(request, socket, head, handler);
  }

  #recordViolations(operationId, violations) {
    this.violations.push(...violations.map((violation) => `${operationId}: ${violation}`));
  }
}

/** Returns a refusal unless the user meets one of the operation's security requirements. */
function checkSecurity({ security = [{}] }, user) {
  if (security.some((requirement) => Object.keys(requirement).length === 0)) return undefined;
  if (!user) return createRefusal(401, 'unauthenticated', 'Identify to continue.');
  if (security.every((requirement) => requirement.moderatorAuth) && user.role !== 'moderator') {
    return createRefusal(403, 'forbidden', 'Only a moderator can do this.');
  }
  return undefined;
}
