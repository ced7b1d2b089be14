import { useTranslation } from 'react-i18next';

import type { ReputationSummary } from '../../api/generated';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import {
  getKindPoints,
  getPointsColor,
  REPUTATION_ICONS,
  REPUTATION_KINDS,
} from './reputationKinds';

/** Lists each rule that changes reputation, with the points that the user has from it. */
export function PointsByKind({ summary }: { summary: ReputationSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Column gap="xs">
      <SectionTitle>{t('reputation.byKind')}</SectionTitle>
      <Column>
        {REPUTATION_KINDS.map((kind) => {
          const points = getKindPoints(summary, kind);
          return (
            <ListRow
              key={kind}
              icon={REPUTATION_ICONS[kind]}
              iconColor={getPointsColor(points)}
              title={t(`reputation.kind.${kind}.name`)}
              subtitle={t(`reputation.kind.${kind}.rule`)}
              trailing={
                <Text variant="heading" color={points === 0 ? 'textTertiary' : 'textPrimary'}>
                  {formatNumber(points)}
                </Text>
              }
            />
          );
        })}
      </Column>
    </Column>
  );
}
