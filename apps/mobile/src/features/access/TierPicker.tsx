import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../api/api';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/ErrorState';
import { Field } from '../../components/Field';
import { RadioRow } from '../../components/ListRow';
import { Skeleton, SkeletonLine } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { SOURCE_ICONS } from '../wallet/coinIcon';

interface TierPickerProps {
  tierId: string;
  onChange: (tierId: string) => void;
  error?: string;
}

/** Selects one of the viewer's active tiers. An archived tier is listed only while it is selected. */
export function TierPicker({ tierId, onChange, error }: TierPickerProps) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useGetCreatorTiersQuery({ id: useAccount().id });
  const tiers = query.data?.items.filter((tier) => tier.state === 'active' || tier.id === tierId);
  const label = t('wallet.access.tierLabel');

  function renderChoices() {
    if (!tiers && query.error)
      return <InlineError message={describeError(query.error)} onRetry={query.refetch} />;
    if (!tiers)
      return (
        <Skeleton>
          <SkeletonLine />
        </Skeleton>
      );
    if (tiers.length === 0)
      return (
        <Button
          label={t('wallet.access.createTier')}
          icon="plus"
          variant="outline"
          onPress={() => openScreen('TierForm')}
        />
      );
    return (
      <View role="radiogroup" aria-label={label}>
        {tiers.map((tier) => (
          <RadioRow
            key={tier.id}
            icon={SOURCE_ICONS.tier}
            iconColor="coin"
            title={tier.name}
            subtitle={
              tier.state === 'active'
                ? t('wallet.monthlyPrice', { count: tier.monthlyCoins })
                : t('wallet.access.archivedTier')
            }
            isSelected={tier.id === tierId}
            onSelect={() => onChange(tier.id)}
          />
        ))}
      </View>
    );
  }

  return (
    <Field label={label} hint={t('wallet.access.tierHint')} error={error}>
      {renderChoices()}
    </Field>
  );
}
