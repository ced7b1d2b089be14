import type { TFunction } from 'i18next';

import type { Media, MediaKind } from '../../api/generated';

/** "2:05" */
export function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

/** "Video", "Photo" or "Photo 2 of 5". */
export function getMediaName(t: TFunction, kind: MediaKind, index: number, total: number): string {
  if (kind === 'video') return t('media.video');
  return total === 1 ? t('media.photo') : t('media.photoPosition', { position: index + 1, total });
}

/** The name followed by the alt text, for screen readers. */
export function describeMedia(t: TFunction, media: Media, index: number, total: number): string {
  const name = getMediaName(t, media.kind, index, total);
  return media.altText ? `${name}: ${media.altText}` : name;
}
