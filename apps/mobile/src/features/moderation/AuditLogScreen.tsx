import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { AuditEntry } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { AuditEntryRow } from './AuditEntryRow';

const renderEntry = ({ item }: { item: AuditEntry }) => <AuditEntryRow entry={item} />;

/** Shows the log of the community with `communityId`, or the staff log without one. */
export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>) {
  const { t } = useTranslation();
  const id = route.params?.communityId;
  const scope = id ? 'community' : 'staff';
  const queries = {
    community: api.useCommunityAuditEntriesInfiniteQuery(id ? { id } : skipToken),
    staff: api.useStaffAuditEntriesInfiniteQuery(id ? skipToken : {}),
  };
  return (
    <Screen title={t(`moderation.log.${scope}.title`)}>
      <PagedList
        query={queries[scope]}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon="history"
            title={t('moderation.log.emptyTitle')}
            description={t(`moderation.log.${scope}.emptyDescription`)}
          />
        }
      />
    </Screen>
  );
}
