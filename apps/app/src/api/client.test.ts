import { accountRoutes } from '@timesheet/core/api/accounts';
import { ApiError } from '@timesheet/core/api/error';
import { statementRoutes } from '@timesheet/core/api/statements';
import { afterEach, expect, test, vi } from 'vitest';
import { createApiClient, NetworkError } from './client';

const clientOn = (fetch) => createApiClient({ serverUrl: '', fetch, token: () => null });
const answering = (body, init) => clientOn(async () => new Response(body, init));
const FILE = [statementRoutes.pdf, { params: { id: '1' } }];

afterEach(() => vi.useRealTimers());

test.each([
  ['a Wi-Fi portal’s page', '<html>Sign in to use the Wi-Fi</html>', 200],
  ['a proxy’s own 401', '<html>Authentication required</html>', 401],
  ['a gateway’s JSON', '{"message":"Forbidden"}', 403],
  ['an answer that was cut short', '{"user":{"id"', 200],
])('%s is a network failure, never a success or a refusal', async (_name, body, status) => {
  await expect(answering(body, { status })(accountRoutes.session)).rejects.toThrow(NetworkError);
  await expect(answering(body, { status })(...FILE)).rejects.toThrow(NetworkError);
});

test('our server’s refusal keeps its problem and its field', async () => {
  const body = JSON.stringify(new ApiError('period_locked', { field: 'date' }).toBody());
  await expect(answering(body, { status: 409 })(accountRoutes.session)).rejects.toMatchObject({
    problem: 'period_locked',
    details: { field: 'date' },
  });
});

test('a request that gets no answer gives up', async () => {
  vi.useFakeTimers();
  const call = clientOn(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const outcome = call(accountRoutes.session).catch((error) => error);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a file keeps the accents of its name', async () => {
  const headers = {
    'content-disposition': `attachment; filename="Relev?.pdf"; filename*=UTF-8''Relev%C3%A9.pdf`,
  };
  expect((await answering('%PDF', { headers })(...FILE)).name).toBe('Relevé.pdf');
});
