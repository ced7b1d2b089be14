import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Media } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createStyles } from '../../theme/theme';
import { durations } from '../../theme/tokens';
import { useMediaSource } from './useMediaSource';

type MediaVariant = 'thumbnail' | 'medium' | 'full';

interface MediaImageProps {
  media: Media;
  size: MediaVariant;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** Returns undefined for a video without a poster. */
function getImagePath(media: Media, size: MediaVariant): string | undefined {
  const largestPath = media.kind === 'image' ? media.url : media.mediumUrl;
  const paths = { thumbnail: media.thumbnailUrl, medium: media.mediumUrl, full: largestPath };
  return paths[size] ?? largestPath;
}

/** A photo or a video's poster, cropped to fill its frame. */
export function MediaImage({ media, size, style }: MediaImageProps) {
  const styles = useStyles();
  const source = useMediaSource(getImagePath(media, size));
  const isOffline = useIsOffline();
  // A failure applies to one image and one connection state, so recycling or reconnecting retries.
  const [failure, setFailure] = useState<{ mediaId: string; isOffline: boolean }>();
  if (failure && (failure.mediaId !== media.id || failure.isOffline !== isOffline)) {
    setFailure(undefined);
  }

  return (
    <View accessibilityIgnoresInvertColors style={[styles.frame, style]}>
      {failure ? (
        <Icon name="image-off-outline" size={28} color="textTertiary" />
      ) : (
        <Image
          source={source}
          recyclingKey={media.id}
          transition={durations.short}
          accessible={Boolean(media.altText)}
          accessibilityLabel={media.altText ?? ''}
          onError={() => setFailure({ mediaId: media.id, isOffline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
