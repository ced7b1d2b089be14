import * as ImagePicker from 'expo-image-picker';

import { MAX_VIDEO_SECONDS } from './createAttachments';

export type PickerSource = 'library' | 'photoCamera' | 'videoCamera';

export interface PickerOptions {
  /** The number of photos that one pick may return. */
  maxCount: number;
  allowVideo?: boolean;
  /** Shows the system's square crop tool. Requires a maxCount of 1. */
  cropsToSquare?: boolean;
}

/** Opens the system's picker or camera. Resolves to no assets if the user cancels. */
export async function launchPicker(
  source: PickerSource,
  { maxCount, allowVideo, cropsToSquare }: PickerOptions,
): Promise<ImagePicker.ImagePickerAsset[]> {
  const cropOptions: ImagePicker.ImagePickerOptions = cropsToSquare
    ? { allowsEditing: true, aspect: [1, 1] }
    : {};
  const { assets } = await (source === 'library'
    ? ImagePicker.launchImageLibraryAsync({
        ...cropOptions,
        mediaTypes: allowVideo ? ['images', 'videos'] : ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      })
    : ImagePicker.launchCameraAsync({
        ...cropOptions,
        // Android's camera opens in one mode only.
        mediaTypes: source === 'videoCamera' ? ['videos'] : ['images'],
        videoMaxDuration: MAX_VIDEO_SECONDS,
      }));
  return assets ?? [];
}
