import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/Field';
import { RadioRow } from '../../components/ListRow';
import { type CommunityFormValues, VISIBILITIES } from './communityFormValues';

const VISIBILITY_ICONS = { public: 'earth', private: 'lock-outline' } as const;

interface VisibilityFieldProps {
  control: Control<CommunityFormValues>;
  /** Disables the option that is not selected. */
  isReadOnly: boolean;
}

export function VisibilityField({ control, isReadOnly }: VisibilityFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'visibility' }).field;
  const label = t('community.form.visibility');
  return (
    <Field label={label} hint={value === 'private' ? t('community.form.privateHint') : undefined}>
      <View role="radiogroup" aria-label={label}>
        {VISIBILITIES.map((visibility) => (
          <RadioRow
            key={visibility}
            icon={VISIBILITY_ICONS[visibility]}
            title={t(`community.visibility.${visibility}`)}
            subtitle={t(`community.form.visibilitySummary.${visibility}`)}
            isSelected={visibility === value}
            isDisabled={isReadOnly && visibility !== value}
            onSelect={() => onChange(visibility)}
          />
        ))}
      </View>
    </Field>
  );
}
