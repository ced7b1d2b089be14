import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../../components/DateSheet';

/** The picker closes at once with the result of `pickDate`, which defaults to its initial date. */
export function createMockDatePicker() {
  const pickDate = jest.fn((initialDate: Date): Date | null => initialDate);

  function Picker({ initialDate, onClose }: DatePickerProps) {
    const closePicker = useEffectEvent(() => onClose(pickDate(initialDate)));
    useEffect(() => closePicker(), []);
    return null;
  }

  return { Picker, pickDate };
}
