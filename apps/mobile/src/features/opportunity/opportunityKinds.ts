import type { OpportunityKind } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export const OPPORTUNITY_KINDS: OpportunityKind[] = ['need', 'offer'];

export const OPPORTUNITY_ICONS: Record<OpportunityKind, IconName> = {
  need: 'handshake-outline',
  offer: 'hand-heart-outline',
};
