import { useTranslation } from 'react-i18next';

import type { Membership } from '../../api/generated';
import { Badge } from '../../components/Badge';

const ROLE_ICONS = { owner: 'key-outline', moderator: 'shield-outline' } as const;

/** Renders nothing for a plain member. */
export function RoleBadge({ membership: { role } }: { membership: Membership }) {
  const { t } = useTranslation();
  if (role === 'member') return null;
  return <Badge icon={ROLE_ICONS[role]} label={t(`community.role.${role}`)} />;
}
