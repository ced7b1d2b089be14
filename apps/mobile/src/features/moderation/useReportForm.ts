import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { api } from '../../api/api';
import type { ReportInput, ReportReason } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { i18n } from '../../i18n/i18n';

export const REPORT_REASONS: readonly ReportReason[] = [
  'spam',
  'scam',
  'harassment',
  'hate',
  'violence',
  'sexual_content',
  'misinformation',
  'other',
];

const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, { error: () => i18n.t('moderation.report.reasonRequired') }),
  details: createTextSchema(limits.ReportInput.details),
});

export interface ReportFormOptions {
  target: Pick<ReportInput, 'targetType' | 'targetId'>;
  onSubmitted: () => void;
}

export function useReportForm({ target, onSubmitted }: ReportFormOptions) {
  const [createReport] = api.useCreateReportMutation();
  const [id] = useState(randomUUID);
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } });
  const { dirtyFields, isSubmitting } = form.formState;
  useDiscardGuard(dirtyFields.details === true);

  const submitReport = useFormSubmit(form, async (values) => {
    await createReport({ reportInput: { id, ...target, ...values } }).unwrap();
    onSubmitted();
  });
  return { control: form.control, isSubmitting, submitReport };
}
