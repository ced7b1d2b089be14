import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Tier } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { Icon } from '../../components/Icon';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { CoinPriceField } from '../access/CoinPriceField';
import { useTierForm } from './useTierForm';

export function TierFormScreen({ route }: ScreenProps<'TierForm'>) {
  const tierId = route.params?.tierId;
  return tierId === undefined ? <TierForm /> : <ExistingTierForm tierId={tierId} />;
}

function ExistingTierForm({ tierId }: { tierId: string }) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const query = api.useGetCreatorTiersQuery({ id: useAccount().id });
  const tiers = query.data?.items ?? [];
  const tier = tiers.find(({ id, state }) => id === tierId && state === 'active');

  // Prices rank the tiers, so a member of any tier locks all of them.
  if (tier)
    return (
      <TierForm tier={tier} isPriceLocked={tiers.some(({ memberCount }) => memberCount > 0)} />
    );
  return (
    <Screen title={t('tier.form.editTitle')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="archive-outline"
            title={t('common.unavailable.title')}
            description={t('tier.form.archived')}
            action={{ label: t('common.unavailable.action'), onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function TierForm({ tier, isPriceLocked = false }: { tier?: Tier; isPriceLocked?: boolean }) {
  const { t } = useTranslation();
  const { form, submitForm } = useTierForm(tier);
  const { control, formState } = form;
  return (
    <FormScreen
      title={t(tier ? 'tier.form.editTitle' : 'tier.form.createTitle')}
      footer={
        <Button
          label={t(tier ? 'common.save' : 'tier.form.create')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tier.form.name')}
        placeholder={t('tier.form.namePlaceholder')}
        lengthLimit={limits.TierName.maxLength}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(isPriceLocked ? 'perks' : 'monthlyCoins')}
      />
      <Controller
        control={control}
        name="monthlyCoins"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
          <CoinPriceField
            ref={ref}
            label={t('tier.form.price')}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            readOnly={isPriceLocked}
            hint={isPriceLocked ? t('errors.code.tier_has_members') : undefined}
            trailing={isPriceLocked && <Icon name="lock-outline" size={18} color="textTertiary" />}
          />
        )}
      />
      <FormTextField
        control={control}
        name="perks"
        label={t('tier.form.perks')}
        placeholder={t('tier.form.perksPlaceholder')}
        hint={t('tier.form.perksHint')}
        lengthLimit={limits.TierPerks.maxLength}
        isContent
        multiline
      />
    </FormScreen>
  );
}
