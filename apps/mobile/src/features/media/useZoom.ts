import { useEffect, useEffectEvent, useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../theme/tokens';
import {
  clampZoom,
  getMaxOffset,
  type Point,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from './zoom';

const TOGGLE_SCALE = 2.5;
const TIMING = { duration: durations.medium };

/** The zoom of an image in a frame. The returned functions are worklets, callable on any thread. */
export function useZoom(image: Size, frame: Size) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => scale.get() > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  }

  function setZoom(targetZoom: Zoom, timing?: typeof TIMING) {
    'worklet';
    const zoom = clampZoom(targetZoom, image, frame);
    scale.set(timing ? withTiming(zoom.scale, timing) : zoom.scale);
    x.set(timing ? withTiming(zoom.x, timing) : zoom.x);
    y.set(timing ? withTiming(zoom.y, timing) : zoom.y);
  }

  function resetZoom() {
    'worklet';
    setZoom({ scale: 1, x: 0, y: 0 }, TIMING);
  }

  function toggleZoom(focus: Point) {
    'worklet';
    if (scale.get() > 1) resetZoom();
    else setZoom(scaleAroundPoint(getZoom(), TOGGLE_SCALE, focus, frame), TIMING);
  }

  function scaleImage(factor: number, focus: Point) {
    'worklet';
    setZoom(scaleAroundPoint(getZoom(), scale.get() * factor, focus, frame));
  }

  function moveImage(distance: Point) {
    'worklet';
    setZoom({ scale: scale.get(), x: x.get() + distance.x, y: y.get() + distance.y });
  }

  function decelerateImage(velocity: Point) {
    'worklet';
    const maxOffset = getMaxOffset(image, frame, scale.get());
    x.set(withDecay({ velocity: velocity.x, clamp: [-maxOffset.x, maxOffset.x] }));
    y.set(withDecay({ velocity: velocity.y, clamp: [-maxOffset.y, maxOffset.y] }));
  }

  // The offsets belong to one frame size, so a rotation would leave the image out of view.
  const handleResize = useEffectEvent(() => {
    if (isZoomed) resetZoom();
  });
  useEffect(() => handleResize(), [frame.width, frame.height]);

  return {
    style,
    isZoomed,
    getZoom,
    resetZoom,
    toggleZoom,
    scaleImage,
    moveImage,
    decelerateImage,
  };
}
