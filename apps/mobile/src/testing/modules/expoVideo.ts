// Replaces expo-video with one player whose events a test can emit.
import { View } from 'react-native';

type StatusListener = (event: { status: string }) => void;

const statusListeners = new Set<StatusListener>();

export const mockVideoPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener(_eventName: 'statusChange', listener: StatusListener) {
    statusListeners.add(listener);
    return { remove: () => statusListeners.delete(listener) };
  },
  emitStatus(status: string) {
    for (const listener of statusListeners) listener({ status });
  },
};

export const useVideoPlayer = jest.fn(() => mockVideoPlayer);
export const VideoView = View;
