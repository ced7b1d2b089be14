import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread, UserSummary } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { BackButton } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { useSafetyActions } from '../people/useSafetyActions';
import { ThreadAvatar } from './ThreadAvatar';
import { getPeer, getThreadTitle } from './threadText';

const AVATAR_SIZE = 36;

export function ThreadHeader({ thread }: { thread: Thread }) {
  const styles = useStyles();
  const peer = getPeer(thread);
  return (
    <Row style={styles.header}>
      <View style={styles.leading}>
        <BackButton />
      </View>
      <Column flex={1}>{peer ? <PeerTitle peer={peer} /> : <ThreadTitle thread={thread} />}</Column>
    </Row>
  );
}

function PeerTitle({ peer }: { peer: UserSummary }) {
  const safetyActions = useSafetyActions(peer, { targetType: 'user', targetId: peer.id });
  return (
    <UserLine user={peer} avatarSize={AVATAR_SIZE}>
      <ActionMenu title={peer.displayName} actions={safetyActions} />
    </UserLine>
  );
}

/** The title of a group, or of a thread whose other member has deleted their account. */
function ThreadTitle({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const isGroup = thread.kind === 'group';
  return (
    <Row gap="md">
      <ThreadAvatar thread={thread} size={AVATAR_SIZE} />
      <Column flex={1}>
        <Text role="heading" variant="label" numberOfLines={1}>
          {getThreadTitle(t, thread)}
        </Text>
        {isGroup && (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {t('messaging.group.memberCount', { count: thread.members.length + 1 })}
          </Text>
        )}
      </Column>
      {isGroup && (
        <IconButton
          icon="information-outline"
          color="textSecondary"
          label={t('messaging.group.details')}
          onPress={() => openScreen('ThreadDetails', { id: thread.id })}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    minHeight: sizes.header,
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  // Keeps the gutter in a detail pane, which has no back button.
  leading: { minWidth: spacing.md },
}));
