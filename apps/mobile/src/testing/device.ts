import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };

export function setWindowSize(size: { width: number; height: number }) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}
