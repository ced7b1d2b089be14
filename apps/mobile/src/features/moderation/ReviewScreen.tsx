import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../api/api';
import type { ReviewCounts } from '../../api/generated';
import { Card, Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { QueueLink } from './QueueLink';

export function ReviewScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useGetReviewCountsQuery();
  return (
    <Screen title={t('moderation.review.title')}>
      <QueryView query={query}>
        {(counts) => (
          <ScrollContent onRefresh={query.refetch}>
            <PendingTotalCard counts={counts} />
            <View>
              <QueueLink
                icon="flag-outline"
                title={t('moderation.review.reports')}
                count={counts.openReportCount}
                onPress={() => openScreen('ReviewReports')}
              />
              <QueueLink
                icon="account-star-outline"
                title={t('moderation.review.creators')}
                count={counts.pendingCreatorCount}
                onPress={() => openScreen('ReviewCreators')}
              />
              <QueueLink
                icon="bank-outline"
                title={t('moderation.review.payouts')}
                count={counts.requestedPayoutCount}
                onPress={() => openScreen('ReviewPayouts')}
              />
            </View>
            <Divider />
            <View>
              <ListRow
                icon="history"
                title={t('moderation.log.staff.title')}
                subtitle={t('moderation.log.staff.summary')}
                onPress={() => openScreen('AuditLog')}
              />
              <ListRow
                icon="book-open-outline"
                title={t('moderation.review.guidelines')}
                subtitle={t('moderation.review.guidelinesSummary')}
                onPress={() => openScreen('Guidelines')}
              />
            </View>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function PendingTotalCard({ counts }: { counts: ReviewCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const totalCount =
    counts.openReportCount + counts.pendingCreatorCount + counts.requestedPayoutCount;
  return (
    <Card gap="xs">
      <SectionTitle>{t('moderation.review.total')}</SectionTitle>
      <Text variant="numericDisplay">{formatNumber(totalCount)}</Text>
      <Text variant="caption" color="textSecondary">
        {t('moderation.review.ownCaseHint')}
      </Text>
    </Card>
  );
}
