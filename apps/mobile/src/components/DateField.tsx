import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { useServices } from '../services/services';
import { IconButton } from './IconButton';
import { SelectField, type SelectFieldProps } from './SelectField';

interface DateFieldProps extends Pick<
  SelectFieldProps,
  'label' | 'isOptional' | 'hint' | 'error' | 'isReadOnly' | 'children'
> {
  /** An ISO 8601 instant. */
  value: string | null;
  onChange: (value: string | null) => void;
}

/** Picks a future date and time with the platform's picker. An optional value can be cleared. */
export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { datePicker } = useServices();
  const [pickerDates, setPickerDates] = useState<{ initialDate: Date; minimumDate: Date }>();
  const { label, isOptional } = fieldProps;

  function openPicker() {
    const now = dayjs();
    const initialDate =
      value !== null && now.isBefore(value) ? dayjs(value) : now.add(1, 'day').startOf('hour');
    Keyboard.dismiss();
    setPickerDates({ initialDate: initialDate.toDate(), minimumDate: now.toDate() });
  }

  function closePicker(date: Date | null) {
    setPickerDates(undefined);
    if (date) onChange(dayjs(date).startOf('minute').toISOString());
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-clock-outline"
        text={value === null ? t('common.date.placeholder') : formatDateTime(value)}
        isPlaceholder={value === null}
        onPress={openPicker}
        trailing={
          isOptional &&
          value !== null && (
            <IconButton
              icon="close-circle"
              size={18}
              color="textTertiary"
              label={t('common.date.clear', { label })}
              onPress={() => onChange(null)}
            />
          )
        }
      />
      {pickerDates && <datePicker.Picker {...pickerDates} title={label} onClose={closePicker} />}
    </>
  );
}
