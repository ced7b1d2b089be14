import { useTranslation } from 'react-i18next';

import type { DeletionSummary } from '../../api/generated';
import { Card, Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import type { ColorName } from '../../theme/colors';
import { SettingsSection } from './SettingsSection';

function AmountRow({ label, amount, color }: { label: string; amount: string; color?: ColorName }) {
  return (
    <Row accessible justify="space-between" gap="sm" wrap>
      <Text color="textSecondary">{label}</Text>
      <Text variant="heading" color={color}>
        {amount}
      </Text>
    </Row>
  );
}

export function DeletionConsequences({ summary }: { summary: DeletionSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <>
      <Card>
        <SectionTitle>{t('settings.deletion.forfeit.title')}</SectionTitle>
        <AmountRow
          label={t('settings.deletion.forfeit.coins')}
          amount={t('common.coins', { count: summary.coinBalance })}
          color="coin"
        />
        <Divider />
        <AmountRow
          label={t('settings.deletion.forfeit.earnings')}
          amount={formatMoney(summary.unpaidEarningsMinor, summary.currency)}
        />
      </Card>
      <SettingsSection title={t('settings.deletion.consequences')}>
        <ListRow
          icon="trash-can-outline"
          iconColor="danger"
          title={t('settings.deletion.content.title')}
          subtitle={t('settings.deletion.content.description')}
        />
        {summary.ownedCommunityCount > 0 && (
          <ListRow
            icon="account-group-outline"
            title={t('settings.deletion.communities.title', { count: summary.ownedCommunityCount })}
            subtitle={t('settings.deletion.communities.description')}
          />
        )}
        <ListRow
          icon="receipt-text-outline"
          title={t('settings.deletion.ledger.title')}
          subtitle={t('settings.deletion.ledger.description')}
        />
      </SettingsSection>
    </>
  );
}
