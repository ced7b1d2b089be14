import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../store/hooks';
import { useSignOut } from '../auth/useSignOut';
import { selectDraftCount } from '../create/draftsSlice';
import { selectHasUnsentMessages } from '../messaging/messageQueueSlice';
import { selectHasPendingPurchase } from '../wallet/pendingPurchasesSlice';
import { ActionRow } from './ActionRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const draftCount = useAppSelector(selectDraftCount);
  const hasUnsentMessages = useAppSelector(selectHasUnsentMessages);
  const hasPendingPurchase = useAppSelector(selectHasPendingPurchase);

  const sentences = [
    draftCount > 0 && t('settings.signOut.drafts', { count: draftCount }),
    hasUnsentMessages && t('settings.signOut.unsentMessages'),
    hasPendingPurchase && t('wallet.packs.pendingSignOut'),
    t(isOffline ? 'settings.signOut.offline' : 'settings.signOut.online'),
  ];
  const { confirmSignOut, isSigningOut } = useSignOut({
    title: t('auth.signOut.title'),
    description: sentences.filter(Boolean).join(' '),
    confirmLabel: t('auth.signOut.action'),
    isDestructive: draftCount > 0 || hasUnsentMessages,
  });

  return (
    <ActionRow
      icon="logout"
      title={t('auth.signOut.action')}
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
