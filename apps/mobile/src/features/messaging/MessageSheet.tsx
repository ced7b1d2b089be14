import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionMenu';
import { useToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../i18n/useFormat';
import { useSafetyActions } from '../people/useSafetyActions';
import type { MessageItem } from './messageItems';

export function MessageSheet({ message, onClose }: { message: MessageItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const account = useAccount();
  const showToast = useToast();
  const safetyActions = useSafetyActions(message.sender ?? account, {
    targetType: 'message',
    targetId: message.id,
  });

  function copyText() {
    setStringAsync(message.body).then(
      () => showToast(t('messaging.textCopied')),
      () => showToast(t('errors.unknown'), 'error'),
    );
  }

  return (
    <ActionSheet
      title={formatDateTime(message.createdAt)}
      onClose={onClose}
      actions={[
        message.body !== '' && {
          label: t('messaging.copyText'),
          icon: 'content-copy',
          onPress: copyText,
        },
        ...safetyActions,
      ]}
    />
  );
}
