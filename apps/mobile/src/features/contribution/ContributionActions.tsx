import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/api';
import type { Contribution } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { useFormat } from '../../i18n/useFormat';
import { spacing } from '../../theme/tokens';
import { SendToThreadRow } from '../messaging/SendToThreadRow';
import { ShareSheet } from '../share/ShareSheet';
import { ACTION_ICON_SIZE, actionStyles } from './actionStyles';
import { describeLinkAudience, getHeadline } from './contributionText';
import { HelpfulButton } from './HelpfulButton';

interface ContributionActionsProps {
  contribution: Contribution;
  /** Without it, the reply count is plain text. */
  onPressReplies?: () => void;
}

/** Helpful, replies, Save and Share. */
export function ContributionActions({ contribution, onPressReplies }: ContributionActionsProps) {
  const [markHelpful] = api.useMarkContributionHelpfulMutation();
  const [unmarkHelpful] = api.useUnmarkContributionHelpfulMutation();
  const { id } = contribution;
  const isRemoved = contribution.state === 'removed';

  return (
    <Row wrap>
      <Row wrap style={styles.counts}>
        <HelpfulButton
          target={contribution}
          isReadOnly={contribution.isLocked || isRemoved}
          sendMark={(isMarked) => (isMarked ? markHelpful({ id }) : unmarkHelpful({ id })).unwrap()}
        />
        <ReplyCount count={contribution.replyCount} onPress={onPressReplies} />
      </Row>
      <Row style={[styles.trailingActions, actionStyles.trailingIcon]}>
        <SaveButton contribution={contribution} />
        {!isRemoved && <ShareButton key={id} contribution={contribution} />}
      </Row>
    </Row>
  );
}

function ReplyCount({ count, onPress }: { count: number; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatCompactNumber } = useFormat();
  const props = {
    'aria-label': t('contribution.replyCount', { count }),
    style: actionStyles.action,
    children: (
      <>
        <Icon name="message-outline" size={ACTION_ICON_SIZE} />
        {count > 0 && <Text color="textSecondary">{formatCompactNumber(count)}</Text>}
      </>
    ),
  };
  if (onPress) return <Touchable {...props} onPress={onPress} />;
  return count > 0 && <View {...props} accessible role="group" />;
}

function SaveButton({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const updateOptimistically = useOptimisticUpdate();
  const [saveContribution] = api.useSaveContributionMutation();
  const [unsaveContribution] = api.useUnsaveContributionMutation();
  const { id, isSaved } = contribution;

  function toggleSave() {
    updateOptimistically(contribution, { isSaved: !isSaved }, () =>
      (isSaved ? unsaveContribution({ id }) : saveContribution({ id })).unwrap(),
    );
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t('common.save')}
      size={ACTION_ICON_SIZE}
      color={isSaved ? 'accent' : 'textSecondary'}
      isChecked={isSaved}
      onPress={toggleSave}
    />
  );
}

function ShareButton({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('share.title')}
        size={ACTION_ICON_SIZE}
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShareSheet
          title={getHeadline(t, contribution)}
          path={`/c/${contribution.id}`}
          audienceNote={describeLinkAudience(t, contribution)}
          onClose={closeSheet}
        >
          <SendToThreadRow contributionId={contribution.id} onSent={closeSheet} />
        </ShareSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { maxWidth: '100%', columnGap: spacing.xl },
  trailingActions: { marginLeft: 'auto' },
});
