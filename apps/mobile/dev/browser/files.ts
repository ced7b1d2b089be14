import type { Files, FileUpload } from '../../src/services/files';
import { encodeJpeg } from '../../src/services/jpeg';

/** Cache Storage takes the place of the document directory: it survives a reload. */
const CACHE_NAME = 'goodturn.attachments';

const objectUrls = new Map<string, string>();

async function storeFile(sourceUri: string, fileName: string) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${fileName}`, new Response(await (await fetch(sourceUri)).blob()));
}

async function readFile(fileName: string) {
  return (await caches.match(`/${fileName}`, { cacheName: CACHE_NAME }))?.blob();
}

async function captureFirstFrame(videoUri: string): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // The frame is drawable only after a seek.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`the browser cannot decode video ${videoUri}`));
    video.preload = 'auto';
    video.src = videoUri;
  });
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
async function uploadFile({ fileName, url, headers, signal, onProgress }: FileUpload) {
  const file = await readFile(fileName);
  if (!file) throw new Error(`file ${fileName} does not exist`);
  signal.throwIfAborted();
  const form = new FormData();
  form.append('file', file, fileName);

  const request = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = resolve;
    request.onerror = request.onabort = () => reject(new Error(`POST ${url} got no response`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
  return { status: request.status, body: request.responseText };
}

export const browserFiles: Files = {
  async storeImage(sourceUri, fileName) {
    const { uri, width, height } = await encodeJpeg(sourceUri);
    await storeFile(uri, fileName);
    return { width, height };
  },
  // In a browser the picker reports seconds, not milliseconds.
  measureVideo: (asset) => ({ durationSec: asset.duration ?? 0, byteCount: asset.fileSize ?? 0 }),
  storeVideo: storeFile,
  storePoster: async (videoUri, fileName) => storeFile(await captureFirstFrame(videoUri), fileName),
  async getFileUri(fileName) {
    const file = await readFile(fileName);
    if (!file) return null;
    const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(file);
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  },
  uploadFile,
  deleteFile: (fileName) =>
    void caches.open(CACHE_NAME).then((cache) => cache.delete(`/${fileName}`)),
  deleteAllFiles: () => void caches.delete(CACHE_NAME),
};
