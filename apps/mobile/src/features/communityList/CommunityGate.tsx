import { useTranslation } from 'react-i18next';

import type { CommunityGate as Gate } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyStateFrame } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useMembershipActions } from './useMembershipActions';

/** Replaces a private community's content for a viewer who is not an active member. */
export function CommunityGate({ gate }: { gate: Gate }) {
  const { t } = useTranslation();
  const { joinCommunity, cancelRequest, isUpdating } = useMembershipActions(gate.id);
  const isRequested = gate.membershipState === 'requested';
  return (
    <ScrollContent>
      <EmptyStateFrame>
        <IconDisc icon={isRequested ? 'clock-outline' : 'lock-outline'} size={64} />
        <Text role="heading" variant="title" isCentered>
          {gate.name}
        </Text>
        {isRequested && (
          <Text color="textSecondary" isCentered>
            {t('community.membership.pending')}
          </Text>
        )}
        <Button
          variant={isRequested ? 'outline' : 'primary'}
          label={t(isRequested ? 'community.membership.cancel.label' : 'community.requestToJoin')}
          isLoading={isUpdating}
          onPress={isRequested ? cancelRequest : joinCommunity}
        />
      </EmptyStateFrame>
    </ScrollContent>
  );
}
