import type { VideoSource } from '../../services/videoSource';

export function createMockVideoSource() {
  return {} satisfies VideoSource; // TODO
}
