import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { api } from '../../api/api';
import type { Tier } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { useToast } from '../../components/Toast';
import { createIntegerTextSchema, createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNavigator } from '../../navigation/useNavigator';

const tierSchema = z.object({
  name: createTextSchema(limits.TierName),
  monthlyCoins: createIntegerTextSchema(limits.CoinPrice),
  perks: createTextSchema(limits.TierPerks),
});

/** The form that edits `tier`, or creates one if it is undefined. A save closes the screen. */
export function useTierForm(tier: Tier | undefined) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const showToast = useToast();
  const [createTier, { isUninitialized: isFirstAttempt }] = api.useCreateTierMutation();
  const [updateTier] = api.useUpdateTierMutation();
  const [newTierId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(tierSchema),
    defaultValues: {
      name: tier?.name ?? '',
      monthlyCoins: tier?.monthlyCoins.toString() ?? '',
      perks: tier?.perks ?? '',
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    const fields = { ...values, monthlyCoins: Number(values.monthlyCoins) };
    const id = tier?.id ?? newTierId;
    if (!tier) await createTier({ tierInput: { id, ...fields } }).unwrap();
    // After a lost response, a repeated create keeps the fields of the earlier attempt.
    if (tier || !isFirstAttempt) await updateTier({ id, tierUpdate: fields }).unwrap();
    showToast(t(tier ? 'tier.form.updated' : 'tier.form.created'));
    releaseGuard();
    goBack();
  });

  return { form, submitForm };
}
