import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { api } from '../../api/api';
import { removeCachedEntity } from '../../api/cachedEntities';
import type { Report, ReportDecision } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { type Confirmation, useConfirm } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toast';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { i18n } from '../../i18n/i18n';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';

const decisionSchema = z
  .object({
    decision: z.enum(['uphold', 'dismiss', 'overturn']),
    note: createTextSchema(limits.DecisionNote),
  })
  .refine(({ decision, note }) => decision !== 'uphold' || note !== '', {
    path: ['note'],
    error: () => i18n.t('moderation.decision.uphold.noteRequired'),
  });

function buildConfirmation(t: TFunction, report: Report, decision: ReportDecision): Confirmation {
  const isUpholding = decision === 'uphold';
  return {
    title: t(`moderation.decision.${decision}.title`),
    description:
      isUpholding && report.targetType === 'user'
        ? t('moderation.decision.uphold.profileDescription')
        : t(`moderation.decision.${decision}.description`),
    confirmLabel: t(`moderation.decision.${decision}.label`),
    isDestructive: isUpholding,
  };
}

/** The note and the submission of a staff decision. `report` is undefined while it loads. */
export function useDecisionForm(report: Report | undefined) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const [decideReport, { isLoading, originalArgs }] = api.useDecideReportMutation();
  const form = useForm({ resolver: zodResolver(decisionSchema), defaultValues: { note: '' } });
  const releaseGuard = useDiscardGuard(form.formState.dirtyFields.note === true);

  const submitForm = useFormSubmit(form, async (reportDecisionInput) => {
    const { decision } = reportDecisionInput;
    if (!report || !(await confirmAction(buildConfirmation(t, report, decision)))) return;
    await decideReport({ id: report.id, reportDecisionInput }).unwrap();
    // Upholding a report of a user clears the profile but keeps the account.
    if (decision === 'uphold' && report.targetType !== 'user') {
      dispatch(removeCachedEntity(report.targetId));
    }
    showToast(t(`moderation.decision.${decision}.success`));
    releaseGuard();
    goBack();
  });

  function submitDecision(decision: ReportDecision) {
    form.setValue('decision', decision);
    submitForm();
  }

  const pendingDecision = isLoading ? originalArgs?.reportDecisionInput.decision : undefined;
  return { control: form.control, submitDecision, pendingDecision };
}
