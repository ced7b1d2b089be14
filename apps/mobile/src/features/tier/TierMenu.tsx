import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Tier } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';

/** The creator's actions on an active tier. A suspended creator can only archive it. */
export function TierMenu({ tier }: { tier: Tier }) {
  const { t } = useTranslation();
  const { isCreator } = useAccount();
  const { openScreen } = useNavigator();
  const runRequest = useRequest();
  const [sendArchive] = api.useArchiveTierMutation();

  function archiveTier() {
    void runRequest(() => sendArchive({ id: tier.id }).unwrap(), {
      confirmation: {
        title: t('tier.archive.confirmTitle', { tier: tier.name }),
        description: t('tier.archive.confirmDescription'),
        confirmLabel: t('tier.archive.confirm'),
        isDestructive: true,
      },
      successMessage: t('tier.archive.success'),
    });
  }

  return (
    <ActionMenu
      title={tier.name}
      label={`${t('common.moreOptions')}: ${tier.name}`}
      actions={[
        isCreator && {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => openScreen('TierForm', { tierId: tier.id }),
        },
        {
          label: t('tier.archive.action'),
          icon: 'archive-outline',
          isDestructive: true,
          onPress: archiveTier,
        },
      ]}
    />
  );
}
