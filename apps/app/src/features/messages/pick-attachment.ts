import { ApiError } from '@timesheet/core/api/error';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_MB } from '@timesheet/core/api/messages';
import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset, ImagePickerResult } from 'expo-image-picker';
import type { Files } from '../../platform/files';
import type { MessageContent } from './message-kind';

/** Enough to read a delivery note, and small enough for one bar of signal. */
const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;

async function shrink({ uri, width, height }: ImagePickerAsset): Promise<string | undefined> {
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(width, height));
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.round(width * scale) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true }))
    .base64;
}

export async function toPhotoMessage({
  assets,
}: ImagePickerResult): Promise<MessageContent | null> {
  const photo = assets?.[0];
  if (!photo) return null;
  const base64 = await shrink(photo).catch(() => null);
  if (!base64) throw new ApiError('bad_attachment');
  const name = photo.fileName?.replace(/\.\w+$/, '') || 'photo';
  return { body: `${name}.jpg`, attachment: { type: 'image/jpeg', base64 } };
}

export async function pickPdf(files: Files): Promise<MessageContent | null> {
  const type = 'application/pdf';
  const file = await files.pick([type]);
  if (!file) return null;
  if (file.type !== type) throw new ApiError('bad_attachment');
  if (file.bytes.length > MAX_ATTACHMENT_BYTES) {
    throw new ApiError('attachment_too_large', { values: { megabytes: MAX_ATTACHMENT_MB } });
  }
  return { body: file.name, attachment: { type, base64: fromByteArray(file.bytes) } };
}
