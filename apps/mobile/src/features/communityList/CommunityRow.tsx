import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Community } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { useNavigator } from '../../navigation/useNavigator';
import { spacing } from '../../theme/tokens';
import { CommunityIdentity, THUMBNAIL_SIZE } from './CommunityIdentity';
import { MembershipButton } from './MembershipButton';

/** The button wraps to its own line when it would leave the identity less than this. */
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
  const footnote = getFootnote(t, community);
  return (
    <>
      <Column gap="xs" paddingHorizontal="lg" paddingVertical="md">
        {isOpen && <RowHighlight />}
        <Row gap="sm" justify="flex-end" wrap>
          <Touchable
            accessibilityState={{ selected: isOpen }}
            onPress={() => openScreen('Community', { id })}
            style={styles.identity}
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
      </Column>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexBasis: MIN_IDENTITY_WIDTH },
  indented: { marginLeft: THUMBNAIL_SIZE + spacing.md },
});
