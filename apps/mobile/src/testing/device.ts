import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const PHONE_LANDSCAPE_SIZE = { width: 844, height: 390 };
export const TABLET_PORTRAIT_SIZE = { width: 834, height: 1194 };
export const TABLET_LANDSCAPE_SIZE = { width: 1194, height: 834 };

export function setWindowSize(size: { width: number; height: number }, fontScale = 1) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale } }));
}
