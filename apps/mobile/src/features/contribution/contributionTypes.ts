import type { ContributionType } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export const CONTRIBUTION_ICONS: Record<ContributionType, IconName> = {
  text: 'text',
  media: 'image-multiple-outline',
  question: 'help-circle-outline',
  poll: 'chart-box-outline',
  guide: 'format-list-numbered',
  resource: 'link',
  challenge: 'flag-outline',
  opportunity: 'handshake-outline',
};
