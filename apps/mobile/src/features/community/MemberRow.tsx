import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community, CommunityMember } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { Column } from '../../components/Layout';
import { UserLine } from '../../components/UserLine';
import { spacing } from '../../theme/tokens';
import { useMemberActions } from './useMemberActions';

export function MemberRow({
  community,
  member,
}: {
  community: Community;
  member: CommunityMember;
}) {
  const { t } = useTranslation();
  const actions = useMemberActions(community, member);
  const { user, role } = member;
  const caption =
    role === 'member' ? undefined : `${t(`community.role.${role}`)} · @${user.handle}`;
  return (
    <Column paddingHorizontal="lg" paddingVertical="sm">
      <UserLine user={user} caption={caption}>
        {actions.length > 0 && (
          <View style={styles.menu}>
            <ActionMenu
              key={user.id}
              title={user.displayName}
              label={t('community.member.menu', { name: user.displayName })}
              actions={actions}
            />
          </View>
        )}
      </UserLine>
    </Column>
  );
}

const styles = StyleSheet.create({ menu: { marginRight: -spacing.md } });
