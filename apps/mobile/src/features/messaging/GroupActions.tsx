import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Thread } from '../../api/generated';
import { Card, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';
import { GroupNameSheet } from './GroupNameSheet';

export function GroupActions({ thread }: { thread: Thread }) {
  const { id } = thread;
  const { t } = useTranslation();
  const { openScreen, openTab } = useNavigator();
  const runRequest = useRequest();
  const [renameThread] = api.useRenameThreadMutation();
  const [leaveThread, { isLoading: isLeaving }] = api.useLeaveThreadMutation();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  async function renameGroup(name: string) {
    await renameThread({ id, threadUpdate: { name } }).unwrap();
    setIsNameSheetOpen(false);
  }

  async function leaveGroup() {
    const hasLeft = await runRequest(() => leaveThread({ id }).unwrap(), {
      confirmation: {
        title: t('messaging.group.leave.title'),
        description: t('messaging.group.leave.description'),
        confirmLabel: t('messaging.group.leave.confirm'),
        isDestructive: true,
      },
    });
    if (hasLeft) openTab('Inbox');
  }

  return (
    <Card paddingHorizontal="md" paddingVertical="xs">
      <Column>
        <ListRow
          icon="account-plus-outline"
          title={t('messaging.group.addPeople')}
          subtitle={t('messaging.group.historyHint')}
          onPress={() => openScreen('AddThreadMembers', { id })}
        />
        <ListRow
          icon="pencil-outline"
          title={t('messaging.group.rename')}
          onPress={() => setIsNameSheetOpen(true)}
        />
        <ListRow
          icon="logout"
          title={t('messaging.group.leave.action')}
          isDestructive
          isDisabled={isLeaving}
          trailing={null}
          onPress={() => void leaveGroup()}
        />
      </Column>
      {isNameSheetOpen && (
        <GroupNameSheet
          title={t('messaging.group.rename')}
          submitLabel={t('common.save')}
          initialName={thread.name}
          onSubmit={renameGroup}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </Card>
  );
}
