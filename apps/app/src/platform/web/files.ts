import type { Files } from '../files';
import { pickFile } from '../pick-file';

/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

export const files: Files = {
  save({ name, type, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
    return Promise.resolve();
  },
  pick: (types) => pickFile(types, ({ file }) => new Response(file).arrayBuffer()),
};
