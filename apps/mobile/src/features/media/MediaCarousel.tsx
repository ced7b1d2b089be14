import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Media } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../navigation/useNavigator';
import { fixedColors } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { ImageLabel } from './ImageLabel';
import { MediaImage } from './MediaImage';
import { describeMedia, formatDuration } from './mediaText';
import { getPageIndex, isNearPage } from './paging';

/** Bounds of width ÷ height. A row crops more, so that the feed stays dense. */
const ASPECT_RATIOS = {
  row: { min: 3 / 2, max: 2 },
  step: { min: 1, max: 2 },
  hero: { min: 1, max: 4 / 3 },
};

interface MediaCarouselProps {
  media: Media[];
  /** `hero` is full-bleed, and the others have rounded corners. All fill their parent's width. */
  variant: keyof typeof ASPECT_RATIOS;
}

/** Swipeable photos, or a video's poster. A press opens the full-screen viewer. */
export function MediaCarousel({ media, variant }: MediaCarouselProps) {
  const styles = useStyles();
  const { hasRail } = useLayout();
  const [firstItem] = media;
  if (!firstItem) return null;
  // On a tablet, a square hero would push the text off the screen.
  const { min, max } = ASPECT_RATIOS[hasRail && variant === 'hero' ? 'row' : variant];
  const aspectRatio = Math.min(max, Math.max(min, firstItem.width / firstItem.height));
  return (
    <View style={[styles.frame, variant !== 'hero' && styles.rounded, { aspectRatio }]}>
      {media.length === 1 ? (
        <CarouselPage media={media} item={firstItem} index={0} hasImage />
      ) : (
        // The key resets the scroll position when a list recycles the row.
        <CarouselPager key={firstItem.id} media={media} />
      )}
    </View>
  );
}

function CarouselPager({ media }: { media: Media[] }) {
  const [pageIndex, setPageIndex] = useState(0);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });
  const scrollViewRef = useRef<ScrollView>(null);

  /** Keeps the current page aligned after a rotation. */
  function alignPage() {
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) => setPageIndex(getPageIndex(event.nativeEvent, media.length))}
        onLayout={(event) => setPageSize(event.nativeEvent.layout)}
        onContentSizeChange={alignPage}
        style={StyleSheet.absoluteFill}
      >
        {media.map((item, index) => (
          <View key={item.id} style={{ width, height }}>
            <CarouselPage
              media={media}
              item={item}
              index={index}
              hasImage={isNearPage(index, pageIndex)}
            />
          </View>
        ))}
      </ScrollView>
      <ImageLabel side="right" icon="image-multiple" text={`${pageIndex + 1}/${media.length}`} />
    </>
  );
}

interface CarouselPageProps {
  media: Media[];
  item: Media;
  index: number;
  hasImage: boolean;
}

function CarouselPage({ media, item, index, hasImage }: CarouselPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScreen } = useNavigator();
  return (
    <Touchable
      aria-label={describeMedia(t, item, index, media.length)}
      onPress={() => openScreen('MediaViewer', { media, index })}
      style={styles.page}
    >
      {hasImage && <MediaImage media={item} size="medium" style={StyleSheet.absoluteFill} />}
      {item.kind === 'video' && (
        <View style={styles.playDisc}>
          <Icon name="play" size={32} color="onImage" />
        </View>
      )}
      {item.durationSec !== undefined && (
        <ImageLabel side="right" text={formatDuration(item.durationSec)} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: colors.surface },
  rounded: { borderRadius: radius.card },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playDisc: {
    padding: spacing.md,
    borderRadius: radius.full,
    backgroundColor: fixedColors.backdrop,
  },
}));
