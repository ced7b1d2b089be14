import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Access } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Field } from '../../components/Field';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { RadioRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../hooks/useAccount';
import { COIN_ICON, SOURCE_ICONS } from '../wallet/coinIcon';
import type { AccessValue } from './accessValue';
import { CoinPriceField } from './CoinPriceField';
import { TierPicker } from './TierPicker';

const ACCESS_OPTIONS: { access: Access; icon: IconName }[] = [
  { access: 'free', icon: SOURCE_ICONS.unlock },
  { access: 'coins', icon: COIN_ICON },
  { access: 'tier', icon: SOURCE_ICONS.tier },
];

interface AccessFieldProps {
  value: AccessValue;
  onChange: (value: AccessValue) => void;
  /** Has the shape of react-hook-form's errors for the value. */
  errors?: Partial<Record<keyof AccessValue, { message?: string }>>;
}

/** Sets what a contribution costs. A non-creator sees it only to make a paid contribution free. */
export function AccessField({ value, onChange, errors = {} }: AccessFieldProps) {
  const { t } = useTranslation();
  const { isCreator } = useAccount();
  if (!isCreator && value.access === 'free') return null;

  return (
    <Column gap="xl">
      <Field
        label={t('wallet.access.label')}
        hint={isCreator ? undefined : t('wallet.access.notEligible')}
        error={errors.access?.message}
      >
        <View role="radiogroup" aria-label={t('wallet.access.label')}>
          {ACCESS_OPTIONS.map(({ access, icon }) => (
            <RadioRow
              key={access}
              icon={icon}
              iconColor={access === 'free' ? 'accent' : 'coin'}
              title={t(`wallet.access.option.${access}`)}
              subtitle={t(`wallet.access.hint.${access}`)}
              isSelected={access === value.access}
              onSelect={() => onChange({ ...value, access })}
            />
          ))}
        </View>
      </Field>
      {value.access === 'coins' && (
        <CoinPriceField
          label={t('wallet.access.priceLabel')}
          value={value.coinPrice}
          onChangeText={(coinPrice) => onChange({ ...value, coinPrice })}
          error={errors.coinPrice?.message}
        />
      )}
      {value.access === 'tier' && (
        <TierPicker
          tierId={value.tierId}
          onChange={(tierId) => onChange({ ...value, tierId })}
          error={errors.tierId?.message}
        />
      )}
      {value.access !== 'free' && (
        <TextField
          label={t('wallet.access.previewLabel')}
          placeholder={t('wallet.access.previewPlaceholder')}
          hint={t('wallet.access.previewHint')}
          value={value.preview}
          onChangeText={(preview) => onChange({ ...value, preview })}
          error={errors.preview?.message}
          lengthLimit={limits.Preview.maxLength}
          isContent
          multiline
        />
      )}
    </Column>
  );
}
