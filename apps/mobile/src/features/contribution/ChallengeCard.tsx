import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { api } from '../../api/api';
import type { Challenge, Contribution } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes, spacing } from '../../theme/tokens';
import { CONTRIBUTION_ICONS } from './contributionTypes';
import { useRemainingMinutes } from './useRemainingMinutes';

/** Multiplied by the font scale. With less room for the summary, the button wraps to its own line. */
const MIN_SUMMARY_WIDTH = 160;

interface ChallengeCardProps {
  contribution: Contribution;
  challenge: Challenge;
}

/** A challenge's participants, end date and Join button. */
export function ChallengeCard({ contribution, challenge }: ChallengeCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { openScreen } = useNavigator();
  const { fontScale } = useWindowDimensions();
  const isOpen = useRemainingMinutes(contribution) > 0;
  const { id, endsAt } = contribution;

  return (
    <Card padding="md">
      <Row gap="sm" wrap justify="flex-end">
        <Touchable
          onPress={() => openScreen('ChallengeParticipants', { id })}
          style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
        >
          <IconDisc icon={isOpen ? CONTRIBUTION_ICONS.challenge : 'flag-checkered'} />
          <Column style={styles.summaryText}>
            <Text isBold>
              {t('contribution.challenge.participantCount', { count: challenge.participantCount })}
            </Text>
            {endsAt !== undefined && (
              <Text variant="caption" color="textTertiary">
                {isOpen
                  ? t('contribution.challenge.endsOn', {
                      date: formatDate(endsAt),
                      time: formatTime(endsAt),
                    })
                  : t('contribution.challenge.endedOn', { date: formatDate(endsAt) })}
              </Text>
            )}
          </Column>
        </Touchable>
        {challenge.hasEntry ? (
          <Badge icon="check-circle" label={t('contribution.challenge.entered')} />
        ) : (
          isOpen && <JoinButton contribution={contribution} challenge={challenge} />
        )}
      </Row>
    </Card>
  );
}

function JoinButton({ contribution, challenge }: ChallengeCardProps) {
  const { t } = useTranslation();
  const updateOptimistically = useOptimisticUpdate();
  const [joinChallenge] = api.useJoinChallengeMutation();
  const [leaveChallenge] = api.useLeaveChallengeMutation();
  const { id } = contribution;
  const { isJoined } = challenge;

  function toggleParticipation() {
    const participantCount = challenge.participantCount + (isJoined ? -1 : 1);
    updateOptimistically(
      contribution,
      { challenge: { ...challenge, isJoined: !isJoined, participantCount } },
      () => (isJoined ? leaveChallenge({ id }) : joinChallenge({ id })).unwrap(),
    );
  }

  return (
    <Button
      label={t(isJoined ? 'contribution.challenge.joined' : 'contribution.challenge.join')}
      accessibilityLabel={t(
        isJoined ? 'contribution.challenge.leaveLabel' : 'contribution.challenge.joinLabel',
      )}
      variant={isJoined ? 'outline' : 'primary'}
      size="pill"
      onPress={toggleParticipation}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  summaryText: { flexShrink: 1 },
});
