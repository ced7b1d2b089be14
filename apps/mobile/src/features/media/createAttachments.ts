import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { Files } from '../../services/files';
import type { Attachment } from './attachment';

export const MAX_VIDEO_SECONDS = 180;
const MAX_VIDEO_BYTES = 500 * 1024 * 1024;

/** Why a picked file was left out. */
type Rejection = 'videoTooLong' | 'videoTooLarge' | 'videoNotAlone' | 'tooMany' | 'unreadable';

async function createImageAttachment(asset: ImagePickerAsset, files: Files): Promise<Attachment> {
  const id = randomUUID();
  const fileName = `${id}.jpg`;
  return { id, kind: 'image', fileName, ...(await files.storeImage(asset.uri, fileName)) };
}

async function createPoster(videoUri: string, files: Files): Promise<Attachment['poster']> {
  const id = randomUUID();
  const fileName = `${id}.jpg`;
  try {
    await files.storePoster(videoUri, fileName);
    return { id, fileName };
  } catch {
    // The poster is optional: other devices may decode a video that this one cannot.
    return undefined;
  }
}

async function createVideoAttachment(
  asset: ImagePickerAsset,
  files: Files,
): Promise<Attachment | Rejection> {
  const measurement = files.measureVideo(asset);
  // A recording that stops at the limit runs a few frames over it.
  const durationSec = Math.round(measurement.durationSec);
  if (durationSec > MAX_VIDEO_SECONDS) return 'videoTooLong';
  if (measurement.byteCount > MAX_VIDEO_BYTES) return 'videoTooLarge';

  const id = randomUUID();
  // The server detects MP4 or MOV from the content.
  const fileName = `${id}.mp4`;
  const poster = await createPoster(asset.uri, files);
  await files.storeVideo(asset.uri, fileName);
  const { width, height } = asset;
  return { id, kind: 'video', fileName, poster, width, height, durationSec };
}

/** Applies the rule of up to `maxCount` photos or one video. */
function selectAssets(
  assets: ImagePickerAsset[],
  maxCount: number,
): { selectedAssets: ImagePickerAsset[]; rejection?: Rejection } {
  const photos = assets.filter((asset) => asset.type !== 'video');
  const selectedAssets = photos.length > 0 ? photos.slice(0, maxCount) : assets.slice(0, 1);
  if (selectedAssets.length === assets.length) return { selectedAssets };
  return { selectedAssets, rejection: photos.length > maxCount ? 'tooMany' : 'videoNotAlone' };
}

/** Stores the valid assets on the device. `rejection` is set if any asset was left out. */
export async function createAttachments(
  assets: ImagePickerAsset[],
  maxCount: number,
  files: Files,
) {
  const selection = selectAssets(assets, maxCount);
  const attachments: Attachment[] = [];
  let { rejection } = selection;
  // One at a time, because a decoded photo can take 200 MB.
  for (const asset of selection.selectedAssets) {
    const createAttachment = asset.type === 'video' ? createVideoAttachment : createImageAttachment;
    const result = await createAttachment(asset, files).catch((): Rejection => 'unreadable');
    if (typeof result === 'string') rejection = result;
    else attachments.push(result);
  }
  return { attachments, rejection };
}
