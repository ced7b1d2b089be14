import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServerEvents } from '../../hooks/useServerEvents';
import { getMessageExcerpt } from './threadText';

/** Has the screen reader speak other people's messages as they arrive in the visible thread. */
export function useMessageAnnouncements(threadId: string) {
  const { t } = useTranslation();
  const account = useAccount();
  const isVisible = useIsScreenVisible();

  useServerEvents((event) => {
    if (!isVisible || event.type !== 'message') return;
    const { message } = event;
    if (message.threadId !== threadId || message.sender.id === account.id) return;
    AccessibilityInfo.announceForAccessibility(
      `${message.sender.displayName}: ${getMessageExcerpt(t, message)}`,
    );
  });
}
