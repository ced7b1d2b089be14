import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Media } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createStyles } from '../../theme/theme';
import { durations } from '../../theme/tokens';
import { useMediaSource } from './useMediaSource';

interface MediaImageProps {
  media: Media;
  /** Only the viewer loads the full variant. */
  size: 'thumbnail' | 'medium';
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** A photo or a video's poster, cropped to fill its frame. */
export function MediaImage({ media, size, style }: MediaImageProps) {
  const styles = useStyles();
  const source = useMediaSource(size === 'thumbnail' ? media.thumbnailUrl : media.mediumUrl);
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
