import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useUnblockAction } from '../people/useUnblockAction';

/** Replaces the profile of a user whom the viewer has blocked, so that nothing they wrote shows. */
export function BlockedProfile({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const unblockAction = useUnblockAction(profile);
  return (
    <ScrollContent>
      <EmptyState
        icon="account-cancel-outline"
        title={t('people.block.success', { name: profile.displayName })}
        description={t('profile.blocked', { handle: profile.handle })}
        action={unblockAction}
      />
    </ScrollContent>
  );
}
