// Follows https://docs.expo.dev/technical-specs/expo-updates-1/, as a conforming client would.
import { createHash, generateKeyPairSync, verify } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { publishUpdate } from '../../dev/build/publish-update';
import { startTestServer } from '../support/server';

const exported = await mkdtemp(join(tmpdir(), 'timesheet-updates-'));
const folder = join(exported, 'updates');
afterAll(() => rm(exported, { recursive: true }));

async function release(version: string, code: string) {
  const filesOf = (bundle: string) => ({ bundle, assets: [{ path: 'c0ffee', ext: 'png' }] });
  const fileMetadata = { ios: filesOf('ios.hbc'), android: filesOf('android.hbc') };
  const files = {
    'metadata.json': JSON.stringify({ fileMetadata }),
    'ios.hbc': `${code} for ios`,
    'android.hbc': `${code} for android`,
    c0ffee: 'a picture',
  };
  for (const [name, content] of Object.entries(files))
    await writeFile(join(exported, name), content);
  const expoClient = { version, name: 'Équipe' };
  await publishUpdate({ exported, folder, serverUrl: 'https://time.example.com', expoClient });
}

await release('1.0.0', 'first');
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const { app } = await startTestServer({
  settings: { phoneUpdates: { folder, signingKey: privateKey } },
});

const ask = (headers = {}) =>
  app.inject({
    url: '/updates/manifest',
    headers: {
      'expo-protocol-version': '1',
      'expo-platform': 'ios',
      'expo-runtime-version': '1.0.0',
      'expo-expect-signature': 'sig, keyid="main", alg="rsa-v1_5-sha256"',
      accept: 'multipart/mixed,application/expo+json,application/json',
      ...headers,
    },
  });

const download = ({ url }, headers = {}) => app.inject({ url: new URL(url).pathname, headers });

test.each(['ios', 'android'])(
  '%s gets a signed manifest whose assets match their hashes',
  async (platform) => {
    const answer = await ask({ 'expo-platform': platform });
    expect(answer.headers).toMatchObject({
      'expo-protocol-version': '1',
      'expo-sfv-version': '0',
      'cache-control': 'private, max-age=0',
      'content-type': 'application/expo+json',
    });
    const [, signature] = /^sig="(.+)", keyid="main", alg="rsa-v1_5-sha256"$/.exec(
      String(answer.headers['expo-signature']),
    );
    expect(
      verify('RSA-SHA256', answer.rawPayload, publicKey, Buffer.from(signature, 'base64')),
    ).toBe(true);

    const manifest = answer.json();
    expect(manifest).toMatchObject({
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      createdAt: new Date(manifest.createdAt).toISOString(),
      runtimeVersion: '1.0.0',
      assets: [{ key: 'c0ffee', contentType: 'image/png', fileExtension: '.png' }],
      metadata: {},
      extra: { expoClient: { name: 'Équipe' } },
    });
    expect(manifest.launchAsset).not.toHaveProperty('fileExtension');
    expect((await download(manifest.launchAsset)).body).toBe(`first for ${platform}`);
    for (const asset of [manifest.launchAsset, ...manifest.assets]) {
      const { rawPayload, headers } = await download(asset);
      expect(createHash('sha256').update(rawPayload).digest('base64url')).toBe(asset.hash);
      expect(headers['content-type']).toContain(asset.contentType);
      expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
    }
  },
);

test('assets come in the compression that was asked for', async () => {
  const { launchAsset } = (await ask()).json();
  for (const [encoding, unpack] of Object.entries({ br: brotliDecompressSync, gzip: gunzipSync })) {
    const { headers, rawPayload } = await download(launchAsset, { 'accept-encoding': encoding });
    expect([headers['content-encoding'], String(unpack(rawPayload))]).toEqual([
      encoding,
      'first for ios',
    ]);
  }
});

test('the latest update of the same runtime is served with no restart, and older assets stay', async () => {
  const next = { 'expo-runtime-version': '2.0.0' };
  expect(await ask(next)).toMatchObject({
    statusCode: 204,
    headers: { 'expo-protocol-version': '1' },
  });
  await release('2.0.0', 'second');
  const second = (await ask(next)).json();
  await release('2.0.0', 'third');
  const third = (await ask(next)).json();

  expect(third.id).not.toBe(second.id);
  expect(third.createdAt > second.createdAt).toBe(true);
  const bundles = [(await ask()).json(), second, third].map(({ launchAsset }) =>
    download(launchAsset),
  );
  expect((await Promise.all(bundles)).map(({ body }) => body)).toEqual([
    'first for ios',
    'second for ios',
    'third for ios',
  ]);
});

test('the content type is negotiated', async () => {
  const { headers } = await ask({ accept: 'application/expo+json;q=0.5, application/json' });
  expect(headers['content-type']).toMatch(/^application\/json/);
});

test.each([
  [{ 'expo-platform': 'windows' }, 400],
  [{ 'expo-runtime-version': '' }, 400],
  [{ 'expo-runtime-version': '../updates/1.0.0' }, 400],
  [{ 'expo-protocol-version': '0' }, 406],
  [{ accept: 'multipart/mixed' }, 406],
])('%o is answered %i', async (headers, status) => {
  expect((await ask(headers)).statusCode).toBe(status);
});
