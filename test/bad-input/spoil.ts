import { toHttpRequest } from '@timesheet/core/api/request';
import type { Route } from '@timesheet/core/api/route';
import fc from 'fast-check';

const MEGABYTE = 1024 * 1024;
const DEPTH = 20_000;
/** Stands for a nesting too deep for `JSON.stringify` to write. */
const ABYSS = '(abyss)';

const ANY_KIND = [undefined, null, true, -1, 'x', [], {}, ABYSS];
const NUMBERS = [0, 0.5, 1e9, 2 ** 31, 2 ** 53, 1e308];
const TEXTS = [
  '',
  'a\0b',
  '\ud800',
  `'"\\%_;--<b>{{x}}`,
  'é'.repeat(3000),
  '__proto__',
  '9'.repeat(40),
];
const DATES = ['2027-02-30', '1900-01-01', '2999-12-31', '0000-00-00'];
const INSTANTS = ['2027-01-14T24:60:00Z', '1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59-23:59'];
const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';

/** Values of the wrong kind, extremes of the right kind, and a few at random. */
function substitutesFor(good: unknown, seed: number): unknown[] {
  const common = [...ANY_KIND, ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { numRuns: 2, seed })];
  if (typeof good === 'number') return [...common, ...NUMBERS];
  if (Array.isArray(good)) return [...common, [...good, ...good], Array(70_000).fill(0)];
  if (good == null) return [...common, ...NUMBERS, ...TEXTS, DATES[1], DATES[2], UNKNOWN_ID];
  if (typeof good !== 'string') return common;
  if (/^[\da-f-]{36}$/.test(good)) return [...common, UNKNOWN_ID];
  if (/^\d{4}-\d\d-\d\d/.test(good)) return [...common, ...(good.includes('T') ? INSTANTS : DATES)];
  return [...common, ...TEXTS];
}

let draws = fc.readConfigureGlobal().seed;

/** Copies of a value, each with one part replaced. The schema names the fields that it leaves out. */
function* spoiled(good, schema, path: string) {
  if (typeof good !== 'object' || good === null) return;
  const shape = schema?.wrapped ?? schema;
  const keys = Array.isArray(good)
    ? Object.keys(good).slice(0, 1)
    : Object.keys(shape?.entries ?? good);
  for (const key of keys) {
    const withPart = (part) =>
      Array.isArray(good) ? [part, ...good.slice(1)] : { ...good, [key]: part };
    const where = `${path}.${key}`;
    for (const bad of substitutesFor(good[key], draws++))
      yield { where, bad, value: withPart(bad) };
    for (const inner of spoiled(good[key], shape?.item ?? shape?.entries?.[key], where)) {
      yield { ...inner, value: withPart(inner.value) };
    }
  }
}

function* badFields(route: Route, input) {
  for (const part of ['params', 'query', 'body']) {
    if (!route[part] || input[part] instanceof Uint8Array) continue;
    for (const { where, bad, value } of spoiled(input[part] ?? {}, route[part], part)) {
      const fitsUrl = bad !== '\ud800' && (typeof bad !== 'object' || bad === null);
      if (part !== 'body' && !fitsUrl) continue;
      const request = toHttpRequest(route, { ...input, [part]: value });
      if (part === 'body')
        request.body = request.body.replace(`"${ABYSS}"`, '['.repeat(DEPTH) + ']'.repeat(DEPTH));
      yield { ...request, label: `${where} = ${JSON.stringify(bad)?.slice(0, 40)}` };
    }
  }
}

function* badEnvelopes(route: Route, input) {
  const good = toHttpRequest(route, input);
  const query = good.url.split('?')[1];
  if (query)
    yield { ...good, url: `${good.url}&${query}`, label: 'repeated query', isRefused: true };
  yield {
    ...good,
    url: `${good.url.split('?')[0]}%E0%A4%A`,
    label: 'broken escape',
    isRefused: true,
  };
  if (!route.body) return;

  const sent = (label: string, body, type = 'application/json') => ({
    ...good,
    label,
    body,
    headers: { 'content-type': type },
    isRefused: true,
  });
  const ownType = good.headers['content-type'];
  yield sent('oversized', Buffer.alloc((route.maxBodyBytes ?? MEGABYTE) + 1, ' '), ownType);
  yield sent('cut short', '{"name":"A');
  yield sent('a bare number', '7');
  yield sent('a prototype', '{"__proto__":{"role":"admin"}}');
  yield sent('never closed', '{"a":'.repeat(DEPTH));
  yield sent('a form', 'a=1', 'application/x-www-form-urlencoded');
  const noise = fc.sample(fc.uint8Array({ minLength: 64 }), { numRuns: 4, seed: draws++ });
  yield sent('noise', Buffer.from(noise[0]));
  if (!(good.body instanceof Uint8Array)) return;

  const file = Buffer.from(good.body);
  const damaged = [
    '',
    '"',
    'PK\x03\x04',
    file.subarray(0, file.length / 2),
    `${file.toString()}\0`,
  ];
  for (const [index, bytes] of [
    ...damaged,
    ...noise,
    ...noise.map((tail) => Buffer.concat([file, tail])),
  ].entries()) {
    yield { ...sent(`damaged file ${index}`, Buffer.from(bytes), ownType), isRefused: false };
  }
}

/** Bad versions of a request that succeeds. Those not marked `isRefused` may happen to be valid. */
export function* badRequests(route: Route, input) {
  yield* badEnvelopes(route, input);
  yield* badFields(route, input);
}
