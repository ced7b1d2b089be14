import { useTranslation } from 'react-i18next';

import type { ReputationEvent } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { getPointsColor, REPUTATION_ICONS } from './reputationKinds';

/** One change to a score. It names and opens its source if the viewer can see that contribution. */
export function ReputationEventRow({ event }: { event: ReputationEvent }) {
  const { t } = useTranslation();
  const { formatAge, formatSignedNumber } = useFormat();
  const { openScreen } = useNavigator();
  const { kind, points, isReversal, contribution } = event;
  const color = getPointsColor(points);
  const description = t(`reputation.kind.${kind}.${isReversal ? 'reversal' : 'event'}`);
  const age = formatAge(event.createdAt);
  const sourceTitle =
    contribution && (contribution.excerpt || t(`common.contributionType.${contribution.type}`));
  return (
    <Column paddingHorizontal="lg">
      <ListRow
        icon={isReversal ? 'undo-variant' : REPUTATION_ICONS[kind]}
        iconColor={color}
        title={sourceTitle ?? description}
        subtitle={contribution ? `${description} · ${age}` : age}
        trailing={<Badge label={formatSignedNumber(points)} color={color} />}
        onPress={contribution && (() => openScreen('Contribution', { id: contribution.id }))}
      />
    </Column>
  );
}
