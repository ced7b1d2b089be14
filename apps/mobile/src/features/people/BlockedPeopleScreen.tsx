import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Divider } from '../../components/Layout';
import { PagedList, usePagedItems } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { UserActionLine } from './UserActionLine';
import { useUnblockAction } from './useUnblockAction';

function UnblockButton({ user }: { user: UserSummary }) {
  const unblockAction = useUnblockAction(user);
  return <Button size="pill" variant="outline" {...unblockAction} />;
}

function renderBlockedUser({ item: user }: { item: UserSummary }) {
  return (
    <Column paddingHorizontal="lg" paddingVertical="md">
      <UserActionLine action={<UnblockButton key={user.id} user={user} />}>
        <UserLine user={user} />
      </UserActionLine>
    </Column>
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const query = api.useBlockedUsersInfiniteQuery({});
  const hasBlockedUsers = usePagedItems(query).length > 0;
  return (
    <Screen title={t('people.blocked.title')}>
      <PagedList
        query={query}
        renderItem={renderBlockedUser}
        ItemSeparatorComponent={Divider}
        header={
          hasBlockedUsers && (
            <Column paddingHorizontal="lg" paddingVertical="sm">
              <Text color="textSecondary">{t('people.blocked.description')}</Text>
            </Column>
          )
        }
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('people.blocked.empty.title')}
            description={t('people.blocked.empty.description')}
          />
        }
      />
    </Screen>
  );
}
