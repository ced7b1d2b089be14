import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Community } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { spacing } from '../../theme/tokens';
import { CommunityIdentity, THUMBNAIL_SIZE } from './CommunityIdentity';
import { MembershipButton } from './MembershipButton';

/** The button wraps to its own line when it would leave the identity less than this. */
const MIN_IDENTITY_WIDTH = 180;

/** A list row with its own padding and hairline. */
export const CommunityRow = memo(function CommunityRow({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { id, description, sharedTags } = community;
  return (
    <>
      <Column gap="xs" paddingHorizontal="lg" paddingVertical="md">
        <Row gap="sm" justify="flex-end" wrap>
          <Touchable onPress={() => openScreen('Community', { id })} style={styles.identity}>
            <CommunityIdentity community={community} />
          </Touchable>
          <MembershipButton key={id} community={community} />
        </Row>
        <Text color="textSecondary" numberOfLines={2} style={styles.indented}>
          {description}
        </Text>
        {sharedTags.length > 0 && (
          <Row gap="xs" style={styles.indented}>
            <Icon name="tag-outline" size={14} color="textTertiary" />
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {t('community.sharedTags', { tags: sharedTags.join(', ') })}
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
