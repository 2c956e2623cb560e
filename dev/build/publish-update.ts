import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { lookup } from 'mime-types';
import { precompress } from './precompress';

/** The `metadata.json` that `expo export` writes. */
interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

interface Release {
  exported: string;
  folder: string;
  serverUrl: string;
  /** The app's public config. Its version is the runtime version. */
  expoClient: { version: string };
}

/** Turns an export into a manifest for each platform. Assets are named by their hash, and kept. */
export async function publishUpdate(release: Release): Promise<void> {
  const { exported, folder, serverUrl, expoClient } = release;

  async function publishAsset(path: string, extension: string): Promise<object> {
    const bytes = await readFile(join(exported, path));
    const digest = createHash('sha256').update(bytes).digest();
    const name = `${digest.toString('hex')}.${extension}`;
    await writeFile(join(folder, 'assets', name), bytes);
    await precompress(join(folder, 'assets', name));
    return {
      hash: digest.toString('base64url'),
      // The bundle refers to an asset by the name that the export gave it.
      key: extension === 'js' ? digest.toString('hex') : basename(path),
      contentType: lookup(extension) || 'application/octet-stream',
      url: new URL(`/updates/assets/${name}`, serverUrl).href,
    };
  }

  await mkdir(join(folder, 'assets'), { recursive: true });
  await mkdir(join(folder, expoClient.version), { recursive: true });
  const metadata = await readFile(join(exported, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadata) as ExportMetadata;
  for (const [platform, files] of Object.entries(fileMetadata)) {
    const assets = [];
    for (const { path, ext } of files.assets) {
      assets.push({ ...(await publishAsset(path, ext)), fileExtension: `.${ext}` });
    }
    const manifest = {
      id: randomUUID(),
      createdAt: new Date(),
      runtimeVersion: expoClient.version,
      launchAsset: await publishAsset(files.bundle, 'js'),
      assets,
      metadata: {},
      extra: { expoClient },
    };
    await writeFile(join(folder, expoClient.version, `${platform}.json`), JSON.stringify(manifest));
  }
}
