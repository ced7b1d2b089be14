import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ThreadOpportunity } from '../../api/generated';
import { Card, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useNavigator } from '../../navigation/useNavigator';

export function CollaborationCard({ opportunity }: { opportunity: ThreadOpportunity }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  // On a small phone, the card and the keyboard together leave no space for messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;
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
