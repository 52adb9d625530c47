const DEFAULT_PAGE_SIZE = 20;

/** A response with an explicit status. A handler returns one when the default status is wrong. */
export class ApiResponse {
  constructor(status, body, headers = {}) {
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}

/** Creates the API's refusal, `{code, message, ...details}`. */
export function createRefusal(status, code, message, details = {}) {
  return new ApiResponse(status, { code, message, ...details });
}

export function createNotFoundRefusal() {
  return createRefusal(404, 'not_found', 'This item was not found.');
}

/** Returns the page of `items` that the request's `cursor` and `limit` select. */
export function createPage(items, { cursor = 0, limit = DEFAULT_PAGE_SIZE } = {}) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    next_cursor: endIndex < items.length ? String(endIndex) : null,
  };
}
