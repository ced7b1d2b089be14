import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ComponentType, use, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type DatePickerProps, DateSheet } from '../components/DateSheet';
import { ColorSchemeContext, useColors } from '../theme/theme';

export interface DatePicker {
  /** Asks for a date and a time. It is open while it is mounted. */
  Picker: ComponentType<DatePickerProps>;
}

/** Uses the system's locale: the `locale` prop mixes two languages in the inline display. */
export function IosPicker(props: DatePickerProps) {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  return (
    <DateSheet {...props}>
      {(date, setDate) => (
        <DateTimePicker
          mode="datetime"
          // The wheels of the spinner display would compete with the sheet's pan gesture.
          display="inline"
          value={date}
          minimumDate={props.minimumDate}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          accentColor={colors.accent}
          themeVariant={colorScheme}
          style={styles.calendar}
        />
      )}
    </DateSheet>
  );
}

function openAndroidDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

/** Android has no combined control, so the time dialog follows the date dialog. */
export function AndroidPicker({ initialDate, minimumDate, onClose }: DatePickerProps) {
  const pickDateTime = useEffectEvent(async () => {
    let dateTime: Date | null = null;
    try {
      const date = await openAndroidDialog({ mode: 'date', value: initialDate, minimumDate });
      if (date) dateTime = await openAndroidDialog({ mode: 'time', value: date });
    } finally {
      onClose(dateTime);
    }
  });
  useEffect(() => {
    void pickDateTime();
    // The dialogs belong to the activity, so they would stay open over the next screen.
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);
  return null;
}

export const deviceDatePicker: DatePicker = {
  Picker: Platform.OS === 'android' ? AndroidPicker : IosPicker,
};

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
