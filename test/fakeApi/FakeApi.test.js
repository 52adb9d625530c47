import axios from 'axios';

import { FakeApi } from './FakeApi';

let api;

const sendGet = (path) => axios.get(api.url + path, { validateStatus: null });

beforeEach(async () => {
  api = new FakeApi();
  await api.start();
});

afterEach(() => api.stop());

test('a response that breaks the contract is a violation', async () => {
  api.initiatives.create({ signature_count: '42' });

  await sendGet('/initiatives');

  expect(api.violations).toEqual([expect.stringMatching(/signature_count must be integer/)]);
});

test('a query parameter that the contract does not declare is a violation', async () => {
  await sendGet('/initiatives?page=2');

  expect(api.violations).toEqual(['listInitiatives: query parameter page is not declared']);
});

test('a request to a path without a handler is a violation', async () => {
  await sendGet('/petitions');

  expect(api.violations).toEqual(['GET /petitions has no handler in routes/']);
});

test('a secured operation refuses a request without a token', async () => {
  const response = await sendGet('/me');

  expect(response).toMatchObject({ status: 401, data: { code: 'unauthenticated' } });
});
