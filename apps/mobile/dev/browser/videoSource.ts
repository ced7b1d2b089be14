import type { VideoSource } from '../../src/services/videoSource';

/** A video element cannot send headers, so the preview downloads the whole file first. */
export const browserVideoSource: VideoSource = {
  async resolveSource({ uri, headers }, signal) {
    const response = await fetch(uri, { headers, signal });
    if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
    const objectUrl = URL.createObjectURL(await response.blob());
    signal.addEventListener('abort', () => URL.revokeObjectURL(objectUrl));
    return { uri: objectUrl };
  },
};
