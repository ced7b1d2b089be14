import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Contribution, Reply } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { useRemovalAction } from '../contribution/useRemovalAction';
import { useSafetyActions } from '../people/useSafetyActions';
import { removeCachedReply } from './cachedReplies';
import type { ReplyComposerHandle } from './ReplyComposer';

export interface ReplyProps {
  reply: Reply;
  contribution: Contribution;
  composerRef: RefObject<ReplyComposerHandle | null>;
}

export function ReplyMenu({ reply, contribution, composerRef }: ReplyProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [deleteReply] = api.useDeleteReplyMutation();
  const isOwn = useAccount().id === reply.author.id;
  const target = { targetType: 'reply', targetId: reply.id } as const;
  const handleRemoved = () => dispatch(removeCachedReply(contribution, reply));
  const safetyActions = useSafetyActions(reply.author, target);
  const removalAction = useRemovalAction(contribution, target, handleRemoved);

  async function confirmDeletion() {
    const isDeleted = await runRequest(() => deleteReply({ id: reply.id }).unwrap(), {
      confirmation: {
        title: t('reply.delete.title'),
        description: t('reply.delete.description'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      successMessage: t('reply.delete.success'),
    });
    if (!isDeleted) return;
    composerRef.current?.closeEdit(reply.id);
    handleRemoved();
  }

  return (
    <ActionMenu
      title={t('reply.menuTitle')}
      label={t('reply.menuLabel')}
      actions={[
        isOwn &&
          contribution.state !== 'removed' && {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => composerRef.current?.editReply(reply),
          },
        isOwn && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
        ...safetyActions,
        !isOwn && removalAction,
      ]}
    />
  );
}
