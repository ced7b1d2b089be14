import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Report, ReportState } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { ReportRow } from './ReportRow';
import { REPORT_STATE_ICONS, REPORT_STATES } from './reportStates';

const renderReport = ({ item }: { item: Report }) => <ReportRow report={item} />;

export function ReviewReportsScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<ReportState>('open');
  const query = api.useReportsInfiniteQuery({ state });
  const tabs = REPORT_STATES.map((key) => ({ key, label: t(`moderation.state.${key}.tab`) }));
  return (
    <Screen title={t('moderation.review.reports')}>
      <UnderlineTabs tabs={tabs} selectedKey={state} onSelect={setState} />
      <PagedList
        key={state}
        query={query}
        renderItem={renderReport}
        empty={
          <EmptyState
            icon={REPORT_STATE_ICONS[state]}
            title={t(`moderation.state.${state}.emptyTitle`)}
            description={t(
              `moderation.review.emptyDescription.${state === 'open' ? 'open' : 'decided'}`,
            )}
          />
        }
      />
    </Screen>
  );
}
