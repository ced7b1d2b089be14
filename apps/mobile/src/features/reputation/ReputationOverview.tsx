import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Card, Column, Row } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { PointsByKind } from './PointsByKind';
import { PointsByTag } from './PointsByTag';
import { ReputationBar } from './ReputationBar';
import { ReputationScore } from './ReputationScore';

/** Everything on the Reputation screen above the history's first row. */
export function ReputationOverview({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const summary = profile.reputationSummary;
  return (
    <Column gap="xl" paddingHorizontal="lg" paddingVertical="xs">
      <Card>
        <Row gap="sm">
          <Avatar user={profile} size={28} />
          <Text isBold numberOfLines={1}>
            {profile.displayName}
          </Text>
        </Row>
        <ReputationScore profile={profile} />
        <ReputationBar summary={summary} />
        <Text variant="caption" color="textSecondary">
          {t('reputation.explanation')}
        </Text>
      </Card>
      <PointsByKind summary={summary} />
      <PointsByTag tagPoints={summary.byTag} />
      <SectionTitle>{t('reputation.history')}</SectionTitle>
    </Column>
  );
}
