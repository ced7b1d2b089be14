import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Contribution } from '../../api/generated';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';
import { updateContribution, waitForUploads } from './contributionRequests';
import { createContributionSchema } from './contributionSchema';
import { toContributionValues } from './contributionValues';
import { deleteLocalFiles } from './draftThunks';
import { useContributionSubmit } from './useContributionSubmit';

export function useEditForm(contribution: Contribution) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { goBack } = useNavigator();
  const form = useForm({
    resolver: zodResolver(createContributionSchema(contribution.type, contribution.endsAt)),
    // The form opens on the cached copy; a newer response updates the fields that are unchanged.
    values: useMemo(() => toContributionValues(contribution), [contribution]),
    resetOptions: { keepDirtyValues: true },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const { getValues } = form;
  useEffect(() => () => dispatch(deleteLocalFiles(getValues())), [dispatch, getValues]);

  const submitForm = useContributionSubmit(form, {
    saveValues: async (values) => {
      await dispatch(waitForUploads(values));
      await dispatch(updateContribution(contribution, values));
    },
    successMessage: t('create.edit.success'),
    failureMessage: t('create.edit.failure'),
    onSaved: () => {
      releaseGuard();
      goBack();
    },
  });

  return { form, submitForm };
}
