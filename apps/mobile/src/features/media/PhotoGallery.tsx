import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Media } from '../../api/generated';
import { InertView } from '../../components/InertView';
import { useNavigator } from '../../navigation/useNavigator';
import { GalleryControls } from './GalleryControls';
import { GalleryPhoto } from './GalleryPhoto';
import { describeMedia } from './mediaText';
import { isNearPage } from './paging';
import { PAGE_GAP, useGalleryGestures } from './useGalleryGestures';
import { ViewerFailure } from './ViewerFailure';

/** Swipeable, zoomable photos that fill the window. */
export function PhotoGallery({ photos, initialIndex }: { photos: Media[]; initialIndex: number }) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [hasControls, setHasControls] = useState(true);
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const currentPhoto = photos[pageIndex];
  const frame = { width, height };

  const { gesture, pagerStyle, zoom, showPage } = useGalleryGestures({
    image: currentPhoto ?? frame,
    frame,
    pageIndex,
    pageCount: photos.length,
    onPageChange: changePage,
    onTap: () => setHasControls(!hasControls),
    onDismiss: goBack,
  });

  function changePage(index: number) {
    setPageIndex(index);
    const photo = photos[index];
    if (photo)
      AccessibilityInfo.announceForAccessibility(describeMedia(t, photo, index, photos.length));
  }

  function renderPage(photo: Media, index: number) {
    if (!isNearPage(index, pageIndex) || failedIds.includes(photo.id)) return null;
    return (
      <InertView
        key={photo.id}
        isInert={index !== pageIndex}
        style={[styles.page, { left: index * (width + PAGE_GAP) }]}
      >
        <GalleryPhoto
          media={photo}
          label={describeMedia(t, photo, index, photos.length)}
          onError={() => setFailedIds((ids) => [...ids, photo.id])}
        />
      </InertView>
    );
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
            <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
              {photos.map(renderPage)}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      {currentPhoto && failedIds.includes(currentPhoto.id) && (
        <ViewerFailure kind="image" onRetry={() => setFailedIds([])} />
      )}
      {hasControls && (
        <GalleryControls
          pageIndex={pageIndex}
          pageCount={photos.length}
          caption={currentPhoto?.altText}
          isZoomed={zoom.isZoomed}
          onToggleZoom={() => zoom.toggleZoom({ x: width / 2, y: height / 2 })}
          onShowPage={showPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
