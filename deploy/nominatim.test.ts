import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createNominatim } from './nominatim';

const HOUSE = { lat: '45.7571', lon: '-4.8279', place_rank: 30 };

async function serviceThat(answer, options = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, agent: request.headers['user-agent'], at: Date.now() });
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/v1/?key=k`;
  return {
    requests,
    ...createNominatim({ url, userAgent: 'Timesheet', intervalMs: 50, ...options }),
  };
}

const finds =
  (...places) =>
  (response) =>
    response.end(JSON.stringify(places));

test('it searches as the API describes, names itself, and asks once for an address', async () => {
  const { geocode, requests } = await serviceThat(finds(HOUSE));
  const match = { lat: 45.7571, lng: -4.8279, approximate: false };
  expect(await geocode('9 quai & Frênes')).toEqual(match);
  expect(await geocode('9 quai & Frênes')).toEqual(match);
  expect(requests).toMatchObject([
    { url: '/v1/search?key=k&q=9+quai+%26+Fr%C3%AAnes&format=jsonv2&limit=1', agent: 'Timesheet' },
  ]);
});

test('a town or a whole street is approximate, and an empty list is no match', async () => {
  const street = await serviceThat(finds({ ...HOUSE, place_rank: 26 }));
  expect(await street.geocode('quai Tilsitt')).toMatchObject({ approximate: true });
  expect(await (await serviceThat(finds())).geocode('nowhere')).toBeNull();
});

test('requests are spaced out, and a long queue is refused at once', async () => {
  const { geocode, requests } = await serviceThat(finds(), { intervalMs: 300 });
  const start = Date.now();
  const results = await Promise.allSettled(['a', 'b', 'c', 'd', 'e'].map(geocode));
  expect(results.map(({ status }) => status === 'fulfilled')).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
  for (const [turn, { at }] of requests.entries())
    expect(at - start).toBeGreaterThan(turn * 300 - 5);
});

test.each([{ 'retry-after': '120' }, { 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' }, {}])(
  'after a 429 with %o it leaves the service alone',
  async (headers) => {
    const { geocode, requests } = await serviceThat((response) =>
      response.writeHead(429, headers).end(),
    );
    await expect(geocode('Lyon')).rejects.toThrow('429');
    await expect(geocode('Lyon')).rejects.toThrow('rate limit');
    expect(requests).toHaveLength(1);
  },
);

test.each([
  ['a server error', (response) => response.writeHead(503).end(), /503/],
  ['a ban', (response) => response.writeHead(403).end('<html>Blocked</html>'), /403/],
  ['a page', (response) => response.end('<html>'), /not a list/],
  ['an error object', (response) => response.end('{"error":{"code":400}}'), /not a list/],
  ['a place off the globe', finds({ ...HOUSE, lat: '91' }), /not a list/],
  ['a place with no position', finds({ lat: '', lon: '' }), /not a list/],
  ['silence', () => {}, /timeout/],
  ['half an answer', (response) => response.write('['), /timeout/],
])('%s is a failure, and never a pin', async (_case, answer, reason) => {
  const { geocode } = await serviceThat(answer, { timeoutMs: 2000 });
  await expect(geocode('Lyon')).rejects.toThrow(reason);
});
