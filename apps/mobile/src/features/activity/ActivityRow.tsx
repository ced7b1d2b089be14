import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEntityId } from '../../api/entityTree';
import type { Activity } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';
import { RowHighlight } from '../../components/RowHighlight';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../i18n/useFormat';
import { useIsOpenInPane } from '../../navigation/useIsOpenInPane';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { FollowButton } from '../people/FollowButton';
import { ActivityBadge } from './ActivityBadge';
import { ACTIVITY_KINDS } from './activityKinds';
import { getActivityRoute } from './activityRoute';
import { getActivitySection } from './activitySections';
import { getActivityExcerpt, getActivityNote, getActivitySentence } from './activityText';

const AVATAR_SIZE = 44;

interface ActivityRowProps {
  item: Activity;
  /** Several items can lead to one screen, so only the one that was opened last is highlighted. */
  isLastOpened: boolean;
  onOpen: (itemId: string) => void;
}

export const ActivityRow = memo(function ActivityRow({
  item,
  isLastOpened,
  onOpen,
}: ActivityRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const { formatAge, formatTime, formatDay } = useFormat();
  const { openScreen } = useNavigator();
  const { icon = 'account-outline', color } = ACTIVITY_KINDS[item.kind];
  const route = getActivityRoute(item, account.id);
  const isOpen = useIsOpenInPane(getEntityId(route[1]) ?? item.id) && isLastOpened;
  const excerpt = getActivityExcerpt(item);
  const note = getActivityNote(item);
  const formatters = {
    today: formatAge,
    yesterday: formatTime,
    thisWeek: formatDay,
    earlier: formatDay,
  };
  const time = formatters[getActivitySection(item)](item.createdAt);

  function openSource() {
    onOpen(item.id);
    openScreen(...route);
  }

  return (
    <Row justify="flex-end" paddingHorizontal="lg" wrap style={styles.row}>
      {isOpen && <RowHighlight />}
      <Touchable accessibilityState={{ selected: isOpen }} onPress={openSource} style={styles.item}>
        {!item.read && (
          <View role="img" aria-label={t('activity.unread')} style={styles.unreadMarker} />
        )}
        {item.actor ? (
          <Avatar user={item.actor} size={AVATAR_SIZE} />
        ) : (
          <IconDisc icon={icon} color={color} size={AVATAR_SIZE} />
        )}
        <Column flex={1}>
          <Sentence item={item} />
          {note !== undefined && (
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          )}
          <Row gap="xs">
            {excerpt !== '' && (
              <Text variant="caption" color="textTertiary" numberOfLines={1}>
                {excerpt}
              </Text>
            )}
            <Text variant="caption" color="textTertiary" style={styles.time}>
              {excerpt === '' ? time : `· ${time}`}
            </Text>
          </Row>
        </Column>
        <ActivityBadge item={item} />
      </Touchable>
      {item.kind === 'follow' && item.actor && <FollowButton user={item.actor} />}
    </Row>
  );
});

/** The item's sentence, with the actor's name in bold. */
function Sentence({ item }: { item: Activity }) {
  const { t } = useTranslation();
  const sentence = getActivitySentence(t, useFormat(), item);
  const name = item.actor?.displayName;
  if (name === undefined || !sentence.includes(name)) return <Text>{sentence}</Text>;

  const nameIndex = sentence.indexOf(name);
  return (
    <Text color="textSecondary">
      {sentence.slice(0, nameIndex)}
      <Text isBold>{name}</Text>
      {sentence.slice(nameIndex + name.length)}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  row: { columnGap: spacing.sm },
  item: {
    flexGrow: 1,
    // The Follow button wraps to its own line if it would leave less than this width.
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  unreadMarker: {
    position: 'absolute',
    left: -11,
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  time: { flexShrink: 0 },
}));
