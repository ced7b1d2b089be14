import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { PendingCreator } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column, Divider, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';
import { ReviewCard } from './ReviewCard';
import { StaffDecisionButton } from './StaffDecisionButton';

export function PendingCreatorCard({ creator }: { creator: PendingCreator }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const runRequest = useRequest();
  const [decideCreator, { isLoading, originalArgs }] = api.useDecideCreatorMutation();
  const { id, displayName: name } = creator.user;
  const approveLabel = t('studio.decision.approve.action');

  const declineCreator = (note: string) =>
    decideCreator({ id, creatorDecisionInput: { decision: 'decline', note } }).unwrap();

  function approveCreator() {
    void runRequest(
      () => decideCreator({ id, creatorDecisionInput: { decision: 'approve' } }).unwrap(),
      {
        confirmation: {
          title: t('studio.decision.approve.title', { name }),
          description: t('studio.decision.approve.description'),
          confirmLabel: approveLabel,
        },
        successMessage: t('studio.decision.approve.success', { name }),
      },
    );
  }

  return (
    <ReviewCard
      user={creator.user}
      caption={t('studio.reviewCreators.caption', {
        days: creator.accountAgeDays,
        date: formatDate(creator.pendingSince),
      })}
      actions={
        <ButtonRow>
          <Button
            size="pill"
            label={approveLabel}
            accessibilityLabel={`${approveLabel}: ${name}`}
            isLoading={isLoading && originalArgs?.creatorDecisionInput.decision === 'approve'}
            onPress={approveCreator}
          />
          <StaffDecisionButton
            decision="decline"
            subject={{ name }}
            sendDecision={declineCreator}
          />
        </ButtonRow>
      }
    >
      <Divider />
      <TopSupporters creator={creator} />
    </ReviewCard>
  );
}

/** Shows how concentrated the reputation is, which reveals accounts that only mark each other. */
function TopSupporters({ creator: { user, topSupporters } }: { creator: PendingCreator }) {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormat();
  const supporterPoints = topSupporters.reduce((sum, { points }) => sum + points, 0);
  // Penalties can take the reputation below the supporters' points.
  const fraction = supporterPoints / Math.max(user.reputation, supporterPoints, 1);
  return (
    <Column gap="sm">
      <Row accessible align="flex-end" gap="sm">
        <Column flex={1}>
          <Text variant="label">{t('studio.reviewCreators.concentration')}</Text>
        </Column>
        <Text variant="label" color="reputation">
          {t('studio.reviewCreators.percentage', { value: Math.round(fraction * 100) })}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} color="reputation" />
      {topSupporters.map((supporter) => (
        <UserLine key={supporter.user.id} user={supporter.user} avatarSize={32}>
          <Text variant="label" color="textSecondary">
            {formatSignedNumber(supporter.points)}
          </Text>
        </UserLine>
      ))}
    </Column>
  );
}
