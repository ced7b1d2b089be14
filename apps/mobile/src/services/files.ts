import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { encodeJpeg, type ImageSize } from './jpeg';

const DIRECTORY_NAME = 'attachments';
const VIDEO_LOAD_TIMEOUT_MS = 5000;

export interface FileUpload {
  fileName: string;
  url: string;
  headers: Record<string, string>;
  /** On iOS, such an upload survives the app's suspension and waits out a lost connection. */
  continuesInBackground: boolean;
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/**
 * Persistent storage for attachments. Files have relative names, because iOS changes the path of
 * the document directory with each app update.
 */
export interface Files {
  /** Stores an image of any format that the device decodes as a resized JPEG. */
  storeImage: (sourceUri: string, fileName: string) => Promise<ImageSize>;
  measureVideo: (asset: ImagePickerAsset) => { durationSec: number; byteCount: number };
  storeVideo: (sourceUri: string, fileName: string) => Promise<void>;
  /** Stores the first frame of a video as a JPEG. */
  storePoster: (videoUri: string, fileName: string) => Promise<void>;
  /** Resolves to null if the file does not exist. */
  getFileUri: (fileName: string) => Promise<string | null>;
  /** Posts the multipart field `file`. Rejects only if no response arrives. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  deleteFile: (fileName: string) => void;
  deleteAllFiles: () => void;
}

const getDirectory = () => new Directory(Paths.document, DIRECTORY_NAME);
const getFile = (fileName: string) => new File(getDirectory(), fileName);

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Takes a file out of the cache directory, which the system may clear at any time. */
async function moveToDocuments(cacheUri: string, fileName: string) {
  getDirectory().create({ idempotent: true });
  await new File(cacheUri).move(getFile(fileName));
}

/** Also resolves on an error or a timeout, which the request for a frame then reports. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return new Promise<void>((resolve) => {
    if (player.status === 'readyToPlay') resolve();
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' || status === 'error') resolve();
    });
    timeout = setTimeout(resolve, VIDEO_LOAD_TIMEOUT_MS);
  }).finally(() => clearTimeout(timeout));
}

export const deviceFiles: Files = {
  async storeImage(sourceUri, fileName) {
    const { uri, width, height } = await encodeJpeg(sourceUri);
    await moveToDocuments(uri, fileName);
    // The source is the picker's copy in the cache directory, with its location metadata.
    deleteIfPresent(new File(sourceUri));
    return { width, height };
  },

  measureVideo: (asset) => ({
    durationSec: (asset.duration ?? 0) / 1000,
    byteCount: asset.fileSize ?? new File(asset.uri).size,
  }),

  storeVideo: moveToDocuments,

  async storePoster(videoUri, fileName) {
    const player = createVideoPlayer(videoUri);
    try {
      // iOS returns no frames until the player has loaded its source.
      await waitUntilLoaded(player);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error(`video ${videoUri} has no frame at 0 s`);
      await moveToDocuments((await encodeJpeg(frame)).uri, fileName);
    } finally {
      player.release();
    }
  },

  getFileUri(fileName) {
    const file = getFile(fileName);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  uploadFile: ({ fileName, url, headers, continuesInBackground, signal, onProgress }) =>
    getFile(fileName).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: continuesInBackground ? 'background' : 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  deleteFile: (fileName) => deleteIfPresent(getFile(fileName)),

  deleteAllFiles: () => deleteIfPresent(getDirectory()),
};
