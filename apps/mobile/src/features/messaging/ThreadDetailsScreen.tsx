import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { GroupActions } from './GroupActions';
import { ThreadAvatar } from './ThreadAvatar';

export function ThreadDetailsScreen({ route }: ScreenProps<'ThreadDetails'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const query = api.useGetThreadQuery({ id: route.params.id });
  return (
    <Screen title={t('messaging.group.details')}>
      <QueryView query={query}>
        {(thread) => (
          <ScrollContent onRefresh={query.refetch}>
            <Column align="center">
              <ThreadAvatar thread={thread} size={80} />
            </Column>
            <Text role="heading" variant="title" isCentered>
              {thread.name}
            </Text>
            {thread.state === 'active' && <GroupActions thread={thread} />}
            <SectionTitle>
              {t('messaging.group.memberCount', { count: thread.members.length + 1 })}
            </SectionTitle>
            <UserLine user={account} caption={t('messaging.group.viewer')} />
            {thread.members.map(({ user }) => (
              <UserLine key={user.id} user={user} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
