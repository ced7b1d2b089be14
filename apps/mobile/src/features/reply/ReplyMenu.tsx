import { useTranslation } from 'react-i18next';

import { removeCachedReply } from './cachedReplies';
import { api } from '../../api/api';
import type { Contribution, Reply } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { useRemovalAction } from '../contribution/useRemovalAction';
import { useSafetyActions } from '../people/useSafetyActions';

export interface ReplyProps {
  reply: Reply;
  contribution: Contribution;
  onEdit: (reply: Reply) => void;
}

export function ReplyMenu({ reply, contribution, onEdit }: ReplyProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [deleteReply] = api.useDeleteReplyMutation();
  const isOwn = useAccount().id === reply.author.id;
  const target = { targetType: 'reply', targetId: reply.id } as const;
  const handleRemoved = () => dispatch(removeCachedReply(contribution, reply));
  const safetyActions = useSafetyActions(reply.author, target);
  const removalAction = useRemovalAction(contribution, target, handleRemoved);

  function confirmDeletion() {
    void runRequest(() => deleteReply({ id: reply.id }).unwrap().then(handleRemoved), {
      confirmation: {
        title: t('reply.delete.title'),
        description: t('reply.delete.description'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      successMessage: t('reply.delete.success'),
    });
  }

  return (
    <ActionMenu
      title={t('reply.menuTitle')}
      label={t('reply.menuLabel')}
      actions={[
        isOwn && { label: t('common.edit'), icon: 'pencil-outline', onPress: () => onEdit(reply) },
        isOwn && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
        ...safetyActions,
        !isOwn && removalAction,
      ]}
    />
  );
}
