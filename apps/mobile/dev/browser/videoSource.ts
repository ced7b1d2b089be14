import type { VideoSource } from '../../src/services/videoSource';

export const browserVideoSource: VideoSource = {}; // TODO
