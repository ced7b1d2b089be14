import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Community } from '../../api/generated';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radius, spacing } from '../../theme/tokens';
import { CommunityBanner } from './CommunityBanner';
import { describeCommunity } from './communityText';

export const THUMBNAIL_SIZE = 48;

interface CommunityIdentityProps {
  community: Community;
  /** Shown after the name. */
  badge?: ReactNode;
}

/** A community's thumbnail, name, category, visibility and member count. */
export function CommunityIdentity({ community, badge }: CommunityIdentityProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <CommunityBanner community={community} variant="thumbnail" style={styles.thumbnail} />
      <Column flex={1}>
        <Row wrap style={styles.name}>
          <Text isBold numberOfLines={2}>
            {community.name}
          </Text>
          {badge}
        </Row>
        <Text variant="caption" color="textTertiary">
          {describeCommunity(t, community, 'short')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.card },
  name: { columnGap: spacing.sm },
});
