import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

export const ZIP_TYPE = 'application/zip';

export interface ZipEntry {
  name: string;
  /** Called once the entry before it has been written. */
  read: () => AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;
}

/** An archive of any size, produced no faster than it is read. */
export function zipFile(entries: ZipEntry[]): AsyncIterable<Uint8Array> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const { name, read } of entries) {
    zip.addReadStreamLazy(name, { compressionLevel: 1 }, (open) =>
      open(
        null,
        Readable.from(read(), { objectMode: false }).on('error', (error) => output.destroy(error)),
      ),
    );
  }
  zip.end();
  return output;
}
