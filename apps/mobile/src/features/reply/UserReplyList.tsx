import type { ListRenderItem } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../api/api';
import type { Reply } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { GUTTER, sizes, spacing } from '../../theme/tokens';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';
import { ReplyHelpfulButton } from './ReplyHelpfulButton';
import { useReplyAge } from './useReplyAge';

interface UserReplyListProps extends Pick<
  PagedListProps<Reply>,
  'header' | 'onRefresh' | 'onScroll'
> {
  userId: string;
}

const renderItem: ListRenderItem<Reply> = ({ item }) => <UserReplyRow reply={item} />;

/** A profile's Replies tab. */
export function UserReplyList({ userId, ...listProps }: UserReplyListProps) {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  const isOwn = useAccount().id === userId;
  const query = api.useUserRepliesInfiniteQuery({ id: userId });
  const discoverAction = {
    label: t('reply.profile.findQuestion'),
    onPress: () => openTab('Discover', { segment: 'forYou' }),
  };
  return (
    <PagedList
      {...listProps}
      query={query}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="message-outline"
          title={t('reply.replies.emptyTitle')}
          description={t(isOwn ? 'reply.profile.ownEmpty' : 'reply.profile.otherEmpty')}
          action={isOwn ? discoverAction : undefined}
        />
      }
    />
  );
}

function UserReplyRow({ reply }: { reply: Reply }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openScreen } = useNavigator();
  const age = useReplyAge(reply);
  const { contribution } = reply;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => openScreen('Contribution', { id: reply.contributionId })}
        style={styles.text}
      >
        {contribution && (
          <Row gap="sm">
            <Icon name={CONTRIBUTION_ICONS[contribution.type]} size={18} color="accent" />
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {contribution.excerpt || t(`common.contributionType.${contribution.type}`)}
            </Text>
          </Row>
        )}
        <Text variant="content" numberOfLines={4}>
          {reply.body}
        </Text>
      </Touchable>
      <Row wrap style={styles.footer}>
        {reply.isAccepted && (
          <Badge icon="check-circle" color="reputation" label={t('reply.accepted')} />
        )}
        <ReplyHelpfulButton reply={reply} />
        <Text variant="caption" color="textTertiary">
          {age}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: GUTTER, borderBottomWidth: 1, borderColor: colors.divider },
  text: { gap: spacing.sm, paddingTop: spacing.lg },
  footer: { minHeight: sizes.touchTarget, alignContent: 'center', columnGap: spacing.lg },
}));
