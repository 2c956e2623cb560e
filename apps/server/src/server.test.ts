import { ROUTES } from '@timesheet/core/api/table';
import { expect, test } from 'vitest';
import { createFirm } from '../../../test/support/firm';
import { startTestServer } from '../../../test/support/server';
import { FEATURES } from './features/all';

const server = await startTestServer();
const firm = await createFirm(server);
const nameOf = ({ method, path }) => `${method} ${path}`;

test('the server implements the route table, no more and no less', () => {
  const served = FEATURES.flatMap(({ handlers }) => handlers.map(({ route }) => nameOf(route)));
  expect(served.toSorted()).toEqual(ROUTES.map(nameOf).toSorted());
});

test('the health check and the API description need no sign-in', async () => {
  expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
  expect(paths['/sites'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'address',
  ]);
});

test.each([
  ['broken JSON', '{"name":', 400, { code: 'invalid' }],
  [
    'a missing field',
    '{"address":""}',
    400,
    { code: 'invalid', field: 'name', message: 'This is required.' },
  ],
  ['a NUL character', '{"name":"a\\u0000","address":""}', 400, { code: 'invalid', field: 'name' }],
  ['an oversized body', JSON.stringify({ name: 'a'.repeat(2 ** 21) }), 413, { code: 'too_large' }],
])('%s gets a clear refusal', async (_what, body, status, expected) => {
  const headers = {
    authorization: `Bearer ${firm.admin.token}`,
    'content-type': 'application/json',
  };
  const response = await server.app.inject({ method: 'POST', url: '/sites', headers, body });
  expect([response.statusCode, response.json()]).toMatchObject([status, expected]);
});
