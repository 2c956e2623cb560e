import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from './files';

/** The picker is the same everywhere; reading what was picked is not. */
export async function pickFile(
  types: string[],
  read: (asset: DocumentPickerAsset) => Promise<ArrayBuffer>,
): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const { name, uri, mimeType = 'application/octet-stream' } = asset;
  return { name, uri, type: mimeType, bytes: new Uint8Array(await read(asset)) };
}
