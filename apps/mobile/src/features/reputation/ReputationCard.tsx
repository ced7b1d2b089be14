import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { KindPoints } from './KindPoints';
import { ReputationBar } from './ReputationBar';
import { EARNING_KINDS, getKindPoints, REPUTATION_KINDS } from './reputationKinds';
import { ReputationScore } from './ReputationScore';

/** A profile's score with its points by kind. Opens the Reputation screen. */
export function ReputationCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const summary = profile.reputationSummary;
  // The figures always sum to the score, so a penalty is listed when there is one.
  const kinds = getKindPoints(summary, 'report_upheld') === 0 ? EARNING_KINDS : REPUTATION_KINDS;
  return (
    <Touchable onPress={() => openScreen('Reputation', { userId: profile.id })}>
      <Card gap="sm" paddingVertical="md">
        <Row justify="space-between">
          <ReputationScore profile={profile} />
          <Icon name="chevron-right" />
        </Row>
        <ReputationBar summary={summary} />
        <Row wrap gap="sm" justify="space-between">
          {kinds.map((kind) => (
            <Column key={kind}>
              <KindPoints points={getKindPoints(summary, kind)} variant="label" />
              <Text variant="caption" color="textTertiary">
                {t(`reputation.kind.${kind}.shortName`)}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
