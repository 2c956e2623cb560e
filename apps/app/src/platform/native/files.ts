import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../files';
import { pickFile } from '../pick-file';

export const files: Files = {
  async save({ name, type, bytes }) {
    const file = new File(Paths.cache, name.replace(/[/\\]/g, '-'));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: type.split(';')[0], dialogTitle: name });
  },
  pick: (types) => pickFile(types, ({ uri }) => new File(uri).arrayBuffer()),
};
