import { useState } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { author, ...target } = route.params;
  const [isSubmitted, setIsSubmitted] = useState(false);
  if (isSubmitted) return <ReportConfirmation author={author} />;
  return <ReportForm target={target} onSubmitted={() => setIsSubmitted(true)} />;
}
