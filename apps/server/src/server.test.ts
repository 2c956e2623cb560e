import { ROUTES } from '@timesheet/core/api/table';
import { expect, test } from 'vitest';
import { createFirm } from '../../../test/support/firm';
import { startTestServer } from '../../../test/support/server';
import { FEATURES } from './features/all';

const server = await startTestServer();
const firm = await createFirm(server);
const headers = { authorization: `Bearer ${firm.admin.token}`, 'content-type': 'application/json' };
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
  ['an empty body', '', 400, { code: 'invalid', field: 'name' }],
  ['a prototype', '{"__proto__":{}}', 400, { problem: 'malformed' }],
  ['a NUL character', '{"name":"a\\u0000","address":""}', 400, { code: 'invalid', field: 'name' }],
  ['an oversized body', JSON.stringify({ name: 'a'.repeat(2 ** 21) }), 413, { code: 'too_large' }],
])('%s gets a clear refusal', async (_what, body, status, expected) => {
  const response = await server.app.inject({ method: 'POST', url: '/sites', headers, body });
  expect([response.statusCode, response.json()]).toMatchObject([status, expected]);
});

test('a command with nothing to send may still name the JSON type', async () => {
  const post = (url, body) => server.app.inject({ method: 'POST', url, headers, body });
  const period = await post('/pay-periods', { start: '2026-03-01', end: '2026-03-31' });
  const response = await post(`/pay-periods/${period.json().id}/lock`, '');
  expect(response.json()).toMatchObject({ locked: true });
});

test.each(['/time-entries', '/time-entries/summary', '/shifts', '/dashboard'])(
  '%s refuses swapped dates rather than finding nothing',
  async (path) => {
    const ask = (query) => server.app.inject({ url: path, query, headers });
    expect((await ask({ from: '2026-03-02', to: '2026-03-02' })).statusCode).toBe(200);
    expect((await ask({ from: '2026-03-02', to: '2026-03-01' })).json()).toMatchObject({
      code: 'invalid',
      problem: 'end_before_start',
    });
  },
);
