import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { Contribution } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';
import { accessSchema, toAccessFields, toAccessValue } from '../access/accessValue';

const formSchema = z.object({ terms: accessSchema });

/** The form that edits the access of `contribution`. A save closes the screen. */
export function useAccessForm(contribution: Contribution) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateContribution] = api.useUpdateContributionMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { terms: toAccessValue(contribution) },
  });
  const { value, onChange } = useController({ control: form.control, name: 'terms' }).field;
  const { errors, isDirty, isSubmitting } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);

  const submitForm = useFormSubmit(form, async ({ terms }) => {
    // A field that the response omits is patched to undefined, which clears its cached value.
    const { access, coinPrice, tier, preview, buyerFeedback } = await updateContribution({
      id: contribution.id,
      contributionUpdate: toAccessFields(terms),
    }).unwrap();
    dispatch(patchCachedEntity(contribution, { access, coinPrice, tier, preview, buyerFeedback }));
    showToast(t(`studio.lockedContent.${access === 'free' ? 'madeFree' : 'saved'}`));
    releaseGuard();
    goBack();
  });

  return { fieldProps: { value, onChange, errors: errors.terms }, isSubmitting, submitForm };
}
