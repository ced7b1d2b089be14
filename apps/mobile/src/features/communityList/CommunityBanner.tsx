import { LinearGradient } from 'expo-linear-gradient';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Community } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { getBannerGradient } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { CATEGORY_ICONS } from './categories';

const VARIANTS = {
  thumbnail: { imageSize: 'thumbnail', iconSize: 24 },
  hero: { imageSize: 'medium', iconSize: 104 },
} as const;

interface CommunityBannerProps {
  community: Community;
  variant: keyof typeof VARIANTS;
  /** Must give the banner its size. */
  style: StyleProp<ViewStyle>;
}

/** A community's banner, or a gradient with its category's icon if it has none. */
export function CommunityBanner({ community, variant, style }: CommunityBannerProps) {
  const { id, banner, category } = community;
  const { imageSize, iconSize } = VARIANTS[variant];
  if (banner) return <MediaImage media={banner} size={imageSize} style={style} />;
  return (
    <LinearGradient
      colors={getBannerGradient(id)}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.gradient, style]}
    >
      <View style={variant === 'hero' && styles.heroIcon}>
        <Icon name={CATEGORY_ICONS[category]} size={iconSize} color="onImage" />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // The low opacity keeps a long name readable where it overlaps the icon.
  heroIcon: { marginBottom: spacing.xxxl, opacity: 0.3 },
});
