import { LinearGradient } from 'expo-linear-gradient';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Community } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { fixedColors, getAvatarColor, tintColor } from '../../theme/colors';
import { MediaImage } from '../media/MediaImage';
import { CATEGORY_ICONS } from './categories';

const GRADIENT_COLORS = [
  tintColor(fixedColors.black, 0.35),
  tintColor(fixedColors.black, 0.75),
] as const;
const ICON_SIZES = { thumbnail: 24, medium: 56 };

interface CommunityBannerProps {
  community: Community;
  size: keyof typeof ICON_SIZES;
  /** Must give the banner its size. */
  style: StyleProp<ViewStyle>;
}

/** A community's banner, or a gradient with its category's icon if it has none. */
export function CommunityBanner({ community, size, style }: CommunityBannerProps) {
  if (community.banner) return <MediaImage media={community.banner} size={size} style={style} />;
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.gradient, { backgroundColor: getAvatarColor(community.id) }, style]}
    >
      <Icon name={CATEGORY_ICONS[community.category]} size={ICON_SIZES[size]} color="onImage" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
