import type { Thread } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { IconDisc } from '../../components/IconDisc';
import { getPeer } from './threadText';

export function ThreadAvatar({ thread, size }: { thread: Thread; size: number }) {
  const peer = getPeer(thread);
  if (peer) return <Avatar user={peer} size={size} />;
  return (
    <IconDisc
      icon={thread.kind === 'group' ? 'account-multiple' : 'account-off-outline'}
      size={size}
    />
  );
}
