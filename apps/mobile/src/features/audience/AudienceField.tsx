import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/SelectField';
import { AudienceSheet } from './AudienceSheet';
import { describeAudience } from './audienceText';
import { AUDIENCE_ICONS, type AudienceValue } from './audienceValue';

interface AudienceFieldProps {
  value: AudienceValue;
  onChange: (value: AudienceValue) => void;
  /** Set once the item is published, which fixes its audience. */
  isReadOnly?: boolean;
  error?: string;
}

export function AudienceField({ value, onChange, isReadOnly, error }: AudienceFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, subtitle } = describeAudience(t, value);

  function selectAudience(selectedValue: AudienceValue) {
    setIsSheetOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <SelectField
        label={t('create.audience.label')}
        icon={AUDIENCE_ICONS[value.audience]}
        text={title}
        hint={isReadOnly ? t('create.audience.readOnly') : subtitle}
        error={error}
        isReadOnly={isReadOnly}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AudienceSheet
          value={value}
          onSelect={selectAudience}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
