import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import type { Community } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Divider, Row } from '../../components/Layout';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { useNavigator } from '../../navigation/useNavigator';
import { GUTTER, spacing } from '../../theme/tokens';
import { CommunityIdentity, THUMBNAIL_SIZE } from './CommunityIdentity';
import { MembershipButton } from './MembershipButton';

/** Multiplied by the font scale. With less room for the identity, the button wraps to its own line. */
const MIN_IDENTITY_WIDTH = 180;

function getFootnote(t: TFunction, { membership, sharedTags }: Community) {
  if (membership?.state === 'requested') {
    return { icon: 'clock-outline', label: t('community.membership.requestPending') } as const;
  }
  if (sharedTags.length === 0) return null;
  const label = t('community.sharedTags', { tags: sharedTags.join(', ') });
  return { icon: 'tag-outline', label } as const;
}

/** A list row with its own padding and hairline. */
export const CommunityRow = memo(function CommunityRow({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { id, description } = community;
  const isOpen = useIsOpenInPane(id);
  const { fontScale } = useWindowDimensions();
  const footnote = getFootnote(t, community);
  const openCommunity = () => openScreen('Community', { id });
  return (
    <>
      {/* A press on the description also opens the community. Screen readers use the name. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openCommunity} style={styles.row}>
        {isOpen && <RowHighlight />}
        <Row gap="sm" justify="flex-end" wrap>
          <Touchable
            accessibilityState={{ selected: isOpen }}
            onPress={openCommunity}
            style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}
          >
            <CommunityIdentity community={community} />
          </Touchable>
          <MembershipButton key={id} community={community} isCompact />
        </Row>
        <Text color="textSecondary" numberOfLines={2} style={styles.indented}>
          {description}
        </Text>
        {footnote && (
          <Row gap="xs" style={styles.indented}>
            <Icon name={footnote.icon} size={14} color="textTertiary" />
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {footnote.label}
            </Text>
          </Row>
        )}
      </Pressable>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
  identity: { flexGrow: 1, maxWidth: '100%' },
  indented: { marginLeft: THUMBNAIL_SIZE + spacing.md },
});
