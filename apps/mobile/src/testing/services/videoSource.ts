import { deviceVideoSource, type VideoSource } from '../../services/videoSource';

export function createMockVideoSource() {
  return { resolveSource: jest.fn(deviceVideoSource.resolveSource) } satisfies VideoSource;
}
