import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import type { Community } from '../../api/generated';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useScreenInsets } from '../../hooks/useLayout';
import { fixedColors, palettes, tintColor } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { CommunityBanner } from '../communityList/CommunityBanner';
import { describeCommunity } from '../communityList/communityText';
import { MembershipButton } from '../communityList/MembershipButton';

const HERO_HEIGHT = 264;
const MAX_WINDOW_FRACTION = 0.35;

/** A longer name uses the smaller title style. */
const MAX_DISPLAY_NAME_LENGTH = 30;

const SCRIM_COLOR = palettes.dark.background;
const SCRIM_COLORS = [tintColor(SCRIM_COLOR, 0), tintColor(SCRIM_COLOR, 0.6), SCRIM_COLOR] as const;
const SCRIM_LOCATIONS = [0, 0.4, 1] as const;

interface CommunityHeroProps extends Pick<ViewProps, 'onLayout'> {
  community: Community;
}

/** Returns the hero's minimum height, which is lower on a short screen so that the first post shows. */
export function useHeroMinHeight(): number {
  return Math.min(HERO_HEIGHT, Math.round(useWindowDimensions().height * MAX_WINDOW_FRACTION));
}

/** The full-bleed banner, with the name and the membership action on a scrim. */
export function CommunityHero({ community, onLayout }: CommunityHeroProps) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const minHeight = useHeroMinHeight();
  const nameVariant = community.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display';
  return (
    <View
      onLayout={onLayout}
      style={[styles.hero, { minHeight, paddingTop: insets.top + sizes.header }]}
    >
      <CommunityBanner community={community} variant="hero" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim}>
        <Row gap="md" padding="lg" wrap>
          <Column gap="xs" style={styles.title}>
            <Text role="heading" variant={nameVariant} style={styles.text}>
              {community.name}
            </Text>
            <Text variant="caption" style={styles.text}>
              {describeCommunity(t, community, 'long')}
            </Text>
          </Column>
          {/* The scrim is dark in both themes. */}
          <ColorSchemeContext value="dark">
            <MembershipButton community={community} />
          </ColorSchemeContext>
        </Row>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  scrim: { paddingTop: spacing.xxxl },
  // The button moves to its own line before the name wraps.
  title: { flexGrow: 1, maxWidth: '100%' },
  text: { color: fixedColors.onImage },
});
