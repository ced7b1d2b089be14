import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/ScreenHeader';
import { UserLine } from '../../components/UserLine';
import { sizes } from '../../theme/tokens';
import { NewGroupStep } from './NewGroupStep';
import { PeoplePicker } from './PeoplePicker';
import { useOpenDirectThread } from './useOpenDirectThread';

export function NewThreadScreen() {
  const { t } = useTranslation();
  const openDirectThread = useOpenDirectThread('replaceScreen');
  const [isGroup, setIsGroup] = useState(false);

  if (isGroup) return <NewGroupStep onBack={() => setIsGroup(false)} />;
  return (
    <Screen
      title={t('messaging.newMessage')}
      maxWidth={sizes.formColumn}
      leading={<BackButton kind="close" />}
    >
      <PeoplePicker
        renderUser={(user) => <UserLine user={user} onPress={() => openDirectThread(user)} />}
      >
        <ListRow
          icon="account-multiple-plus-outline"
          title={t('messaging.group.new')}
          onPress={() => setIsGroup(true)}
        />
      </PeoplePicker>
    </Screen>
  );
}
