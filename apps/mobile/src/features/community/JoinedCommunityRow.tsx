import { StyleSheet } from 'react-native';

import type { Community } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { RowHighlight } from '../../components/RowHighlight';
import { Touchable } from '../../components/Touchable';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { useNavigator } from '../../navigation/useNavigator';
import { GUTTER, spacing } from '../../theme/tokens';
import { CommunityIdentity } from '../communityList/CommunityIdentity';
import { RoleBadge } from './RoleBadge';

export function JoinedCommunityRow({ community }: { community: Community }) {
  const { openScreen } = useNavigator();
  const { id, membership } = community;
  const isOpen = useIsOpenInPane(id);
  return (
    <Touchable
      accessibilityState={{ selected: isOpen }}
      onPress={() => openScreen('Community', { id })}
      style={styles.row}
    >
      {isOpen && <RowHighlight />}
      <Column flex={1}>
        <CommunityIdentity
          community={community}
          badge={membership && <RoleBadge membership={membership} />}
        />
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
});
