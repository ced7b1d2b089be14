import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../i18n/useFormat';
import { useSafetyActions } from '../people/useSafetyActions';
import type { MessageItem } from './messageItems';

export function MessageSheet({ message, onClose }: { message: MessageItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const account = useAccount();
  const copyText = useCopyText();
  const safetyActions = useSafetyActions(message.sender ?? account, {
    targetType: 'message',
    targetId: message.id,
  });

  return (
    <ActionSheet
      title={formatDateTime(message.createdAt)}
      onClose={onClose}
      actions={[
        message.body !== '' && {
          label: t('messaging.copyText'),
          icon: 'content-copy',
          onPress: () => copyText(message.body, t('messaging.textCopied')),
        },
        ...safetyActions,
      ]}
    />
  );
}
