import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import type { EventGroup } from './eventGroups';
import { getPointsColor, REPUTATION_ICONS } from './reputationKinds';

/** A row of the history. It names and opens its source if the viewer can see that contribution. */
export function ReputationEventRow({ group }: { group: EventGroup }) {
  const { t } = useTranslation();
  const { formatAge, formatSignedNumber } = useFormat();
  const { openScreen } = useNavigator();
  const { kind, points, isReversal, contribution, eventCount } = group;
  const color = getPointsColor(points);
  const eventName = t(`reputation.kind.${kind}.${isReversal ? 'reversal' : 'event'}`);
  const description =
    eventCount > 1 ? t('reputation.repeatedEvent', { eventName, value: eventCount }) : eventName;
  const age = formatAge(group.createdAt);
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
