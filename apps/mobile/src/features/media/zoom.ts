import { clamp } from 'react-native-reanimated';

const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's center from the frame's center. */
export interface Zoom extends Point {
  scale: number;
}

/** Returns how far an image that fits the frame at scale 1 can move before an edge enters it. */
export function getMaxOffset(image: Size, frame: Size, scale: number): Point {
  'worklet';
  const ratio = scale * Math.min(frame.width / image.width, frame.height / image.height);
  return {
    x: Math.max(0, (image.width * ratio - frame.width) / 2),
    y: Math.max(0, (image.height * ratio - frame.height) / 2),
  };
}

export function clampZoom({ scale, x, y }: Zoom, image: Size, frame: Size): Zoom {
  'worklet';
  const maxOffset = getMaxOffset(image, frame, scale);
  return {
    scale,
    x: clamp(x, -maxOffset.x, maxOffset.x),
    y: clamp(y, -maxOffset.y, maxOffset.y),
  };
}

/** Changes the scale and keeps the same part of the image under `focus`, a point in the frame. */
export function scaleAroundPoint(zoom: Zoom, targetScale: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return {
    scale,
    x: focusX - ((focusX - zoom.x) * scale) / zoom.scale,
    y: focusY - ((focusY - zoom.y) * scale) / zoom.scale,
  };
}
