import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
import { ShareSheet } from '../share/ShareSheet';
import { ACTION_ICON_SIZE, actionStyles } from './actionStyles';
import { getHeadline } from './contributionText';
import { HelpfulButton } from './HelpfulButton';

interface ContributionActionsProps {
  contribution: Contribution;
  onPressReplies: () => void;
}

/** Helpful, replies, Save and Share. */
export function ContributionActions({ contribution, onPressReplies }: ContributionActionsProps) {
  const { t } = useTranslation();
  const { formatCompactNumber } = useFormat();
  const [markHelpful] = api.useMarkContributionHelpfulMutation();
  const [unmarkHelpful] = api.useUnmarkContributionHelpfulMutation();
  const { id, replyCount } = contribution;
  const isRemoved = contribution.state === 'removed';

  return (
    <Row wrap style={styles.actions}>
      <HelpfulButton
        target={contribution}
        isReadOnly={contribution.isLocked || isRemoved}
        sendMark={(isMarked) => (isMarked ? markHelpful({ id }) : unmarkHelpful({ id })).unwrap()}
      />
      <Touchable
        aria-label={t('contribution.replyCount', { count: replyCount })}
        onPress={onPressReplies}
        style={actionStyles.action}
      >
        <Icon name="message-outline" size={ACTION_ICON_SIZE} />
        {replyCount > 0 && <Text color="textSecondary">{formatCompactNumber(replyCount)}</Text>}
      </Touchable>
      <Row style={[styles.trailingActions, actionStyles.trailingIcon]}>
        <SaveButton contribution={contribution} />
        {!isRemoved && <ShareButton key={id} contribution={contribution} />}
      </Row>
    </Row>
  );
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
          onClose={closeSheet}
        >
        </ShareSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: spacing.xxl },
  trailingActions: { marginLeft: 'auto' },
});
