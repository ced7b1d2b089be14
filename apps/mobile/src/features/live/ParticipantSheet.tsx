import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { LiveMessage, LiveParticipantRole, LiveRoom, UserSummary } from '../../api/generated';
import { ActionSheet } from '../../components/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';
import { useSafetyActions } from '../people/useSafetyActions';

interface ParticipantSheetProps {
  room: LiveRoom;
  user: UserSummary;
  /** Set when the sheet was opened from one of the user's messages. */
  message?: LiveMessage;
  onClose: () => void;
}

/** What the viewer, or the host, can do about a person in the room. */
export function ParticipantSheet({ room, user, message, onClose }: ParticipantSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { openScreen } = useNavigator();
  const runRequest = useRequest();
  const [deleteMessage] = api.useDeleteLiveMessageMutation();
  const [updateParticipant] = api.useUpdateLiveParticipantMutation();
  const safetyActions = useSafetyActions(
    user,
    message
      ? { targetType: 'live_message', targetId: message.id }
      : { targetType: 'user', targetId: user.id },
  );

  const { id, state } = room.session;
  const isHost = room.role === 'host';
  const canChangeRole = isHost && state === 'live' && user.id !== account.id;
  const setRole = (role: LiveParticipantRole) =>
    updateParticipant({ id, userId: user.id, liveParticipantUpdate: { role } }).unwrap();

  return (
    <ActionSheet
      title={user.displayName}
      onClose={onClose}
      actions={[
        {
          label: t('live.participant.viewProfile'),
          icon: 'account-outline',
          onPress: () => openScreen('UserProfile', { id: user.id }),
        },
        canChangeRole &&
          room.speakers.some((speaker) => speaker.id === user.id) && {
            label: t('live.participant.demote'),
            icon: 'account-arrow-down-outline',
            onPress: () => void runRequest(() => setRole('viewer')),
          },
        isHost &&
          message !== undefined && {
            label: t('live.participant.deleteMessage'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () =>
              void runRequest(() => deleteMessage({ id, messageId: message.id }).unwrap(), {
                confirmation: {
                  title: t('live.participant.deleteTitle'),
                  description: t('live.participant.deleteDescription'),
                  confirmLabel: t('common.delete'),
                  isDestructive: true,
                },
              }),
          },
        canChangeRole && {
          label: t('live.participant.remove'),
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: () =>
            void runRequest(() => setRole('removed'), {
              confirmation: {
                title: t('live.participant.removeTitle', { name: user.displayName }),
                description: t('live.participant.removeDescription'),
                confirmLabel: t('common.remove'),
                isDestructive: true,
              },
              successMessage: t('live.participant.removed', { name: user.displayName }),
            }),
        },
        ...safetyActions,
      ]}
    />
  );
}
