import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Media } from '../../api/generated';
import { fixedColors } from '../../theme/colors';
import { useMediaSource } from './useMediaSource';

interface GalleryPhotoProps {
  media: Media;
  label: string;
  onError: () => void;
}

/** Shows the medium variant, which the feed has usually cached, and then the full one over it. */
export function GalleryPhoto({ media, label, onError }: GalleryPhotoProps) {
  const mediumSource = useMediaSource(media.mediumUrl ?? media.url);
  const fullSource = useMediaSource(media.url);
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <Image
        source={mediumSource}
        contentFit="contain"
        accessibilityLabel=""
        onLoad={() => setIsLoaded(true)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {isLoaded ? (
        <Image
          source={fullSource}
          contentFit="contain"
          accessibilityLabel=""
          // By default the bitmap shrinks to the view's size, which blurs when zoomed.
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator
          aria-hidden
          color={fixedColors.onImage}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
