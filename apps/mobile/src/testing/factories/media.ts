import type { ImagePickerAsset } from 'expo-image-picker';

import type { Media } from '../../api/generated';
import type { Attachment } from '../../features/media/attachment';

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const id = overrides.id ?? crypto.randomUUID();
  return {
    id,
    kind: 'image',
    width: 1600,
    height: 1200,
    url: `/media/${id}/full`,
    mediumUrl: `/media/${id}/medium`,
    thumbnailUrl: `/media/${id}/thumbnail`,
    ...overrides,
  };
}

export function buildPickerAsset(overrides: Partial<ImagePickerAsset> = {}): ImagePickerAsset {
  return {
    type: 'image',
    uri: 'file:///cache/photo.heic',
    width: 4032,
    height: 3024,
    ...overrides,
  };
}

/** Builds a photo that is stored on the device and not yet uploaded. */
export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = overrides.id ?? crypto.randomUUID();
  return { id, kind: 'image', fileName: `${id}.jpg`, width: 1600, height: 1200, ...overrides };
}
