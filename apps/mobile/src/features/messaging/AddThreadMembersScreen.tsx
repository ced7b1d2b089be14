import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes } from '../../theme/tokens';
import { MemberPicker } from './MemberPicker';
import { PickerFooter } from './PickerFooter';

export function AddThreadMembersScreen({ route }: ScreenProps<'AddThreadMembers'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const runRequest = useRequest();
  const query = api.useGetThreadQuery({ id });
  const [addThreadMembers, { isLoading }] = api.useAddThreadMembersMutation();
  const [users, setUsers] = useState<UserSummary[]>([]);

  function addUsers() {
    void runRequest(async () => {
      const memberIds = users.map((user) => user.id);
      await addThreadMembers({ id, threadMembersInput: { memberIds } }).unwrap();
      goBack();
    });
  }

  return (
    <Screen
      title={t('messaging.group.addPeople')}
      maxWidth={sizes.formColumn}
      footer={
        query.currentData && (
          <PickerFooter
            label={t('messaging.group.addToGroup')}
            isDisabled={users.length === 0}
            isLoading={isLoading}
            onPress={addUsers}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ members }) => <MemberPicker value={users} onChange={setUsers} members={members} />}
      </QueryView>
    </Screen>
  );
}
