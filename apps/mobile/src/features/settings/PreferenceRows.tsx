import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { ListRow, RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { LANGUAGES } from '../../i18n/i18n';
import { playToggleHaptic } from '../../services/haptics';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  getLabel,
  onChange,
}: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value) {
    playToggleHaptic();
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <RadioRow
                key={option}
                title={getLabel(option)}
                isSelected={option === value}
                onSelect={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.preferences.appearance);
  return (
    <PreferenceRow
      icon="theme-light-dark"
      title={t('settings.appearance.title')}
      options={['dark', 'light', 'system']}
      value={value}
      getLabel={(option) => t(`settings.appearance.${option}`)}
      onChange={(appearance) => dispatch(updatePreferences({ appearance }))}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.preferences.language);
  return (
    <PreferenceRow
      icon="translate"
      title={t('settings.language.title')}
      options={['system', ...LANGUAGES]}
      value={value}
      getLabel={(option) => t(`settings.language.${option}`)}
      onChange={(language) => dispatch(updatePreferences({ language }))}
    />
  );
}
