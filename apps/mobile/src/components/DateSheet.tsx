import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DatePickerProps {
  title: string;
  initialDate: Date;
  minimumDate: Date;
  /** Receives the chosen date and time, or null if the user dismissed the picker. */
  onClose: (date: Date | null) => void;
}

interface DateSheetProps extends DatePickerProps {
  children: (date: Date, setDate: (date: Date) => void) => ReactNode;
}

/** Hosts a date control that has no dialog of its own, and holds its value until Done. */
export function DateSheet({ title, initialDate, onClose, children }: DateSheetProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      {children(date, setDate)}
      <Button label={t('common.done')} onPress={() => onClose(date)} />
    </Sheet>
  );
}
