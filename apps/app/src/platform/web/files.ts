import type { Files } from '../files';
import { pickFile } from '../pick-file';

/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

function download(address: string, name = ''): void {
  const link = document.createElement('a');
  link.href = address;
  link.download = name;
  link.click();
}

export const files: Files = {
  save({ name, type, bytes }) {
    const address = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
    download(address, name);
    setTimeout(() => URL.revokeObjectURL(address), KEEP_ADDRESS_MS);
    return Promise.resolve();
  },
  saveFrom: download,
  pick: (types) => pickFile(types, ({ file }) => new Response(file).arrayBuffer()),
};
