import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Column, Divider } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { QueueActions } from './QueueActions';
import { ReportContent } from './ReportContent';

export function QueuedReportList({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const query = api.useCommunityReportsInfiniteQuery({ id: communityId });
  return (
    <PagedList
      query={query}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: report }) => (
        // The key resets the row's state when the list recycles it.
        <Column key={report.id} gap="md" padding="lg">
          <ReportContent report={report} />
          <QueueActions communityId={communityId} report={report} />
        </Column>
      )}
      empty={
        <EmptyState
          icon="shield-check-outline"
          title={t('moderation.queue.emptyTitle')}
          description={t('moderation.queue.emptyDescription')}
        />
      }
    />
  );
}
