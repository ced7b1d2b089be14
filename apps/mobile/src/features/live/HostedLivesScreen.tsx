import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { LiveSession } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { PagedRows, usePagedItems } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useNavigator } from '../../navigation/useNavigator';
import { HostedLiveRow } from './HostedLiveRow';

type HostedRow = LiveSession | { id: 'current' | 'past' };

/** `sessions` are latest first. The current ones are reversed, so that the next Live leads. */
function buildRows(sessions: LiveSession[]): HostedRow[] {
  const current = sessions.filter(({ state }) => state === 'live' || state === 'scheduled');
  const past = sessions.filter((session) => !current.includes(session));
  const rows: HostedRow[] = [];
  if (current.length > 0) rows.push({ id: 'current' }, ...current.reverse());
  if (past.length > 0) rows.push({ id: 'past' }, ...past);
  return rows;
}

export function HostedLivesScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useHostedLiveSessionsInfiniteQuery({});
  const sessions = usePagedItems(query);
  const rows = useMemo(() => buildRows(sessions), [sessions]);
  const hostAction = { label: t('live.host'), onPress: () => openScreen('LiveForm') };
  return (
    <Screen title={t('live.hosted.title')} trailing={<IconButton icon="plus" {...hostAction} />}>
      <PagedRows
        query={query}
        rows={rows}
        getItemType={(row) => ('state' in row ? 'session' : 'title')}
        renderItem={({ item: row }) =>
          'state' in row ? (
            <HostedLiveRow session={row} />
          ) : (
            <Column paddingHorizontal="lg" paddingVertical="md">
              <SectionTitle>{t(`live.hosted.${row.id}`)}</SectionTitle>
            </Column>
          )
        }
        empty={
          <EmptyState
            icon="access-point"
            iconColor="live"
            title={t('live.hosted.emptyTitle')}
            description={t('live.hosted.emptyDescription')}
            action={hostAction}
          />
        }
      />
    </Screen>
  );
}
