import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { LiveRoom } from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';
import { useSafetyActions } from '../people/useSafetyActions';
import { LiveShareSheet } from './LiveShareSheet';

export function RoomMenu({ room: { session, role } }: { room: LiveRoom }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const runRequest = useRequest();
  const [endSession] = api.useEndLiveSessionMutation();
  const [cancelSession] = api.useCancelLiveSessionMutation();
  const [lowerHand] = api.useLowerHandMutation();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const { id, host, state } = session;
  const safetyActions = useSafetyActions(host, { targetType: 'user', targetId: host.id });
  const canEdit = role === 'host' && state === 'scheduled';

  function closeSession(action: 'end' | 'cancel') {
    const sendRequest = action === 'end' ? endSession : cancelSession;
    void runRequest(() => sendRequest({ id }).unwrap(), {
      confirmation: {
        title: t(`live.${action}.title`),
        description: t(`live.${action}.description`),
        confirmLabel: t(`live.${action}.action`),
        cancelLabel: t(`live.${action}.keep`),
        isDestructive: true,
      },
    });
  }

  return (
    <>
      <ActionMenu
        title={session.title}
        actions={[
          state !== 'cancelled' && {
            label: t('share.title'),
            icon: 'export-variant',
            onPress: () => setIsShareSheetOpen(true),
          },
          {
            label: t('live.viewHost'),
            icon: 'account-outline',
            onPress: () => openScreen('UserProfile', { id: host.id }),
          },
          role === 'speaker' &&
            state === 'live' && {
              label: t('live.leaveStage'),
              icon: 'account-arrow-down-outline',
              onPress: () => void runRequest(() => lowerHand({ id }).unwrap()),
            },
          canEdit && {
            label: t('live.reschedule'),
            icon: 'calendar-edit',
            onPress: () => openScreen('LiveForm', { sessionId: id }),
          },
          canEdit && {
            label: t('live.cancel.action'),
            icon: 'calendar-remove-outline',
            isDestructive: true,
            onPress: () => closeSession('cancel'),
          },
          role === 'host' &&
            state === 'live' && {
              label: t('live.end.action'),
              icon: 'stop-circle-outline',
              isDestructive: true,
              onPress: () => closeSession('end'),
            },
          ...safetyActions,
        ]}
      />
      {isShareSheetOpen && (
        <LiveShareSheet session={session} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </>
  );
}
