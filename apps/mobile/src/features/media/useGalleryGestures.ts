import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, spacing } from '../../theme/tokens';
import { useZoom } from './useZoom';
import type { Size } from './zoom';

export const PAGE_GAP = spacing.lg;
/** A swipe counts the distance that its final velocity would add in this time. */
const PROJECTION_SECONDS = 0.15;
const MIN_PAGE_SWIPE = 80;
const MIN_DISMISS_SWIPE = 160;
/** How far the first and last pages follow a drag past the end, in pages. */
const MAX_OVERSCROLL = 0.15;
const MAX_TAP_DISTANCE = 24;
const TIMING = { duration: durations.medium };

interface GalleryGestureOptions {
  image: Size;
  frame: Size;
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/**
 * Pinch and double tap zoom. A drag moves a zoomed photo; otherwise it changes the page or dismisses
 * the gallery. One pan recognizer handles all three, so they cannot compete with a scroll view.
 */
export function useGalleryGestures({
  image,
  frame,
  pageIndex,
  pageCount,
  onPageChange,
  onTap,
  onDismiss,
}: GalleryGestureOptions) {
  const zoom = useZoom(image, frame);
  const { getZoom, resetZoom, toggleZoom, scaleImage, moveImage, decelerateImage } = zoom;
  const pagePosition = useSharedValue(pageIndex);
  const dismissOffset = useSharedValue(0);
  const dragMode = useSharedValue<'move' | 'page' | 'dismiss'>('move');

  function showPage(targetIndex: number) {
    'worklet';
    const index = clamp(targetIndex, 0, pageCount - 1);
    pagePosition.set(withTiming(index, TIMING));
    dismissOffset.set(withTiming(0, TIMING));
    if (index === pageIndex) return;
    resetZoom();
    scheduleOnRN(onPageChange, index);
  }

  const pan = Gesture.Pan()
    .withTestId('gallery-pan')
    .averageTouches(true)
    .onStart(({ numberOfPointers, velocityX, velocityY }) => {
      if (getZoom().scale > 1 || numberOfPointers > 1) dragMode.set('move');
      else dragMode.set(Math.abs(velocityY) > Math.abs(velocityX) ? 'dismiss' : 'page');
    })
    .onChange(({ changeX, changeY, translationY }) => {
      if (dragMode.get() === 'move') moveImage({ x: changeX, y: changeY });
      else if (dragMode.get() === 'dismiss') dismissOffset.set(translationY);
      else {
        const position = pagePosition.get() - changeX / frame.width;
        pagePosition.set(clamp(position, -MAX_OVERSCROLL, pageCount - 1 + MAX_OVERSCROLL));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const mode = dragMode.get();
      const swipeX = translationX + velocityX * PROJECTION_SECONDS;
      const swipeY = translationY + velocityY * PROJECTION_SECONDS;
      if (mode === 'move') {
        decelerateImage({ x: velocityX, y: velocityY });
      } else if (mode === 'dismiss' && Math.abs(swipeY) > MIN_DISMISS_SWIPE) {
        scheduleOnRN(onDismiss);
      } else {
        const isPageSwipe = mode === 'page' && Math.abs(swipeX) > MIN_PAGE_SWIPE;
        showPage(isPageSwipe ? pageIndex - Math.sign(swipeX) : pageIndex);
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('gallery-pinch')
    .onStart(() => {
      // The first finger may already have started a swipe.
      dragMode.set('move');
      showPage(pageIndex);
    })
    .onChange(({ scaleChange, focalX, focalY }) =>
      scaleImage(scaleChange, { x: focalX, y: focalY }),
    );

  const doubleTap = Gesture.Tap()
    .withTestId('gallery-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoom({ x, y }));

  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const pagerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -pagePosition.get() * (frame.width + PAGE_GAP) },
      { translateY: dismissOffset.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pan, pinch),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    pagerStyle,
    zoom,
    showPage,
  };
}
