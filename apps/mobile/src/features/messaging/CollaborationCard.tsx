import { useTranslation } from 'react-i18next';

import type { ThreadOpportunity } from '../../api/generated';
import { Card, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useNavigator } from '../../navigation/useNavigator';

export function CollaborationCard({ opportunity }: { opportunity: ThreadOpportunity }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  return (
    <Column paddingHorizontal="lg" paddingVertical="sm">
      <Card paddingHorizontal="md" paddingVertical="xs">
        <ListRow
          icon="handshake-outline"
          iconColor={opportunity.state === 'completed' ? 'reputation' : 'accent'}
          title={opportunity.title}
          subtitle={t(`messaging.collaboration.${opportunity.state}`)}
          onPress={() => openScreen('Contribution', { id: opportunity.contributionId })}
        />
      </Card>
    </Column>
  );
}
