import dayjs from 'dayjs';
import { use } from 'react';

import { type DatePickerProps, DateSheet } from '../../src/components/DateSheet';
import type { DatePicker } from '../../src/services/datePicker';
import { ColorSchemeContext, useColors } from '../../src/theme/theme';
import { controlText, radius, spacing } from '../../src/theme/tokens';

const formatInputValue = (date: Date) => dayjs(date).format('YYYY-MM-DDTHH:mm');

function BrowserPicker(props: DatePickerProps) {
  const colors = useColors();
  const style = {
    ...controlText.input,
    colorScheme: use(ColorSchemeContext),
    padding: spacing.md,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.card,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  };
  return (
    <DateSheet {...props}>
      {(_date, setDate) => (
        <input
          type="datetime-local"
          aria-label={props.title}
          defaultValue={formatInputValue(props.initialDate)}
          min={formatInputValue(props.minimumDate)}
          onChange={({ target }) =>
            setDate(target.value ? new Date(target.value) : props.initialDate)
          }
          style={style}
        />
      )}
    </DateSheet>
  );
}

export const browserDatePicker: DatePicker = { Picker: BrowserPicker };
