import type { NativeScrollEvent } from 'react-native';

/** Returns the index of the page that fills most of a horizontal pager. */
export function getPageIndex(event: NativeScrollEvent, pageCount: number): number {
  const pageWidth = Math.max(1, event.layoutMeasurement.width);
  return Math.min(pageCount - 1, Math.max(0, Math.round(event.contentOffset.x / pageWidth)));
}

/** Only the current page and its neighbors load their images. */
export function isNearPage(index: number, pageIndex: number): boolean {
  return Math.abs(index - pageIndex) <= 1;
}
