import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Contribution, RemovalInput } from '../../api/generated';
import type { MenuAction } from '../../components/ActionMenu';
import { useRequest } from '../../hooks/useRequest';

/**
 * Returns the action that removes `contribution`, or one of its replies, from its community. It is
 * false unless the viewer moderates that community.
 */
export function useRemovalAction(
  { community, canModerate }: Contribution,
  removalInput: RemovalInput,
  onRemoved: () => void,
): MenuAction | false {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [removeContent] = api.useRemoveCommunityContentMutation();
  if (!community || !canModerate) return false;

  const confirmRemoval = async () => {
    const isRemoved = await runRequest(
      () => removeContent({ id: community.id, removalInput }).unwrap(),
      {
        confirmation: {
          title: t('contribution.remove.title', { community: community.name }),
          description: t('contribution.remove.description'),
          confirmLabel: t('common.remove'),
          isDestructive: true,
        },
        successMessage: t('contribution.remove.success'),
      },
    );
    if (isRemoved) onRemoved();
  };

  return {
    label: t('contribution.remove.action'),
    icon: 'shield-remove-outline',
    isDestructive: true,
    onPress: () => void confirmRemoval(),
  };
}
