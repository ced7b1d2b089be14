import { useTranslation } from 'react-i18next';

import type { Eligibility } from '../../api/generated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card, Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { createStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { CreatorStatusBadge } from './CreatorStatusBadge';
import { getEligibilityStage } from './eligibility';

/** A member's progress toward the eligibility rule. Renders nothing for an eligible creator. */
export function EligibilityCard({ eligibility }: { eligibility: Eligibility }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { openScreen, openTab } = useNavigator();
  const styles = useStyles();
  const stage = getEligibilityStage(eligibility);
  if (stage === 'eligible') return null;

  const { creatorStatus, declineReason, nextReviewAt } = eligibility;
  const remainingCount =
    stage === 'newAccount'
      ? eligibility.requiredAccountAgeDays - eligibility.accountAgeDays
      : eligibility.requiredReputation - eligibility.reputation;
  return (
    <Card>
      <Column gap="sm">
        <Row justify="space-between" gap="sm" wrap>
          <Text role="heading" variant="title">
            {t(`studio.eligibility.${stage}.title`, { count: remainingCount })}
          </Text>
          <CreatorStatusBadge status={creatorStatus} />
        </Row>
        <Text color="textSecondary">
          {t(`studio.eligibility.${stage}.description`, {
            date: nextReviewAt && formatDate(nextReviewAt),
          })}
        </Text>
      </Column>
      {stage === 'declined' && (
        <Text variant="content" style={styles.declineReason}>
          {declineReason}
        </Text>
      )}
      <Requirements eligibility={eligibility} />
      {stage === 'suspended' || stage === 'recentReport' ? (
        <Button
          label={t('studio.eligibility.readGuidelines')}
          variant="outline"
          onPress={() => openScreen('Guidelines')}
        />
      ) : (
        <Button
          label={t('studio.eligibility.findQuestions')}
          variant={stage === 'lowReputation' ? 'primary' : 'outline'}
          onPress={() => openTab('Discover', { segment: 'forYou' })}
        />
      )}
    </Card>
  );
}

function Requirements({ eligibility }: { eligibility: Eligibility }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { reputation, requiredReputation, accountAgeDays, requiredAccountAgeDays } = eligibility;
  return (
    <>
      <Column gap="sm">
        <Row accessible justify="space-between" gap="sm" wrap>
          <Text variant="label">{t('studio.eligibility.reputation')}</Text>
          <Text variant="label" color="reputation">
            {`${formatNumber(reputation)}/${formatNumber(requiredReputation)}`}
          </Text>
        </Row>
        <ProgressBar fraction={reputation / requiredReputation} color="reputation" />
      </Column>
      <Requirement
        label={t('studio.eligibility.accountAge', { days: requiredAccountAgeDays })}
        isMet={accountAgeDays >= requiredAccountAgeDays}
      />
      <Requirement
        label={t('studio.eligibility.noReports', { days: eligibility.reportWindowDays })}
        isMet={!eligibility.hasRecentUpheldReport}
      />
    </>
  );
}

function Requirement({ label, isMet }: { label: string; isMet: boolean }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t(isMet ? 'studio.eligibility.met' : 'studio.eligibility.unmet', { label })}
      gap="sm"
    >
      <Icon
        name={isMet ? 'check-circle' : 'circle-outline'}
        color={isMet ? 'reputation' : 'textTertiary'}
      />
      <Text color={isMet ? 'textPrimary' : 'textSecondary'}>{label}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  declineReason: { paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: colors.border },
}));
