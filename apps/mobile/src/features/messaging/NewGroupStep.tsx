import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/ScreenHeader';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes } from '../../theme/tokens';
import { GroupNameSheet } from './GroupNameSheet';
import { MemberPicker } from './MemberPicker';
import { PickerFooter } from './PickerFooter';

export function NewGroupStep({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const { replaceScreen } = useNavigator();
  const [createThread] = api.useCreateThreadMutation();
  const [id] = useState(randomUUID);
  const [users, setUsers] = useState<UserSummary[]>([]);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  useAndroidBack(true, onBack);

  async function createGroup(name: string) {
    const memberIds = users.map((user) => user.id);
    await createThread({ threadInput: { id, name, memberIds } }).unwrap();
    replaceScreen('Thread', { id });
  }

  return (
    <Screen
      title={t('messaging.group.new')}
      maxWidth={sizes.formColumn}
      leading={<BackButton onPress={onBack} />}
      footer={
        <PickerFooter
          label={t('common.continue')}
          isDisabled={users.length === 0}
          onPress={() => setIsNameSheetOpen(true)}
        />
      }
    >
      <MemberPicker value={users} onChange={setUsers} />
      {isNameSheetOpen && (
        <GroupNameSheet
          title={t('messaging.group.nameTitle')}
          submitLabel={t('messaging.group.create')}
          onSubmit={createGroup}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
