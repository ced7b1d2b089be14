import { useTranslation } from 'react-i18next';

import type { Reply } from '../../api/generated';
import { useFormat } from '../../i18n/useFormat';

/** Returns "2h", or "2h · Edited". */
export function useReplyAge({ createdAt, editedAt }: Reply): string {
  const { t } = useTranslation();
  const age = useFormat().formatAge(createdAt);
  return editedAt === undefined ? age : `${age} · ${t('contribution.edited')}`;
}
