import { useEffect } from 'react';

import { api } from '../../api/api';
import type { Message, Thread } from '../../api/generated';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** Marks `messages`, which are newest first, as read while the viewer sees an accepted thread. */
export function useMarkThreadRead({ id, state }: Thread, messages: Message[]) {
  const account = useAccount();
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const [markThreadRead] = api.useMarkThreadReadMutation();
  const sequence = messages.find(({ sender }) => sender.id !== account.id)?.sequence;
  const shouldMark = isVisible && !isOffline && state === 'active';

  useEffect(() => {
    // After a failure the thread stays unread until it is next opened.
    if (shouldMark && sequence) void markThreadRead({ id, threadReadInput: { sequence } });
  }, [shouldMark, id, sequence, markThreadRead]);
}
