import { useTranslation } from 'react-i18next';

import type { ReputationSummary } from '../../api/generated';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { KindPoints } from './KindPoints';
import {
  getKindPoints,
  getPointsColor,
  REPUTATION_ICONS,
  REPUTATION_KINDS,
} from './reputationKinds';

/** Lists each rule that changes reputation, with the points that the user has from it. */
export function PointsByKind({ summary }: { summary: ReputationSummary }) {
  const { t } = useTranslation();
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
              trailing={<KindPoints points={points} variant="heading" />}
            />
          );
        })}
      </Column>
    </Column>
  );
}
