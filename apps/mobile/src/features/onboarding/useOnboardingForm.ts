import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { api } from '../../api/api';
import { hasErrorCode } from '../../api/errors';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../store/hooks';
import { setPasskeyOfferPending } from '../../store/sessionSlice';
import { profileSchema, type ProfileValues, toProfileInput, toProfileValues } from './profileForm';

export const ONBOARDING_STEPS = ['identity', 'tags'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

const STEP_SCHEMAS = {
  identity: profileSchema.extend({ tags: z.array(z.string()) }),
  tags: profileSchema,
};

/** One form across the steps. Only the last step saves it. */
export function useOnboardingForm() {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const account = useAccount();
  const dispatch = useAppDispatch();
  const [getHandleAvailability] = api.useLazyGetHandleAvailabilityQuery();
  const [updateProfile] = api.useUpdateProfileMutation();
  const [step, setStep] = useState<OnboardingStep>('identity');
  const form = useForm({
    resolver: zodResolver(STEP_SCHEMAS[step]),
    defaultValues: toProfileValues(account),
  });

  function showHandleConflict() {
    setStep('identity');
    form.setError('handle', { message: t('errors.code.handle_taken') });
  }

  async function submitIdentity({ handle }: ProfileValues) {
    const { isAvailable } = await getHandleAvailability({ handle }).unwrap();
    if (isAvailable) setStep('tags');
    else showHandleConflict();
  }

  async function submitProfile(values: ProfileValues) {
    // The response ends onboarding, so the next stage has to be known before it arrives.
    dispatch(setPasskeyOfferPending(passkeys.isSupported()));
    try {
      await updateProfile({ profileInput: toProfileInput(values) }).unwrap();
    } catch (error) {
      if (!hasErrorCode(error, 'handle_taken')) throw error;
      showHandleConflict();
    }
  }

  const submitStep = useFormSubmit(form, step === 'identity' ? submitIdentity : submitProfile);
  return { form, step, submitStep, showFirstStep: () => setStep('identity') };
}
