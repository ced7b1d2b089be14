import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import { limits } from '../../api/limits.generated';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { playSuccessHaptic } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import type { OpportunityProps } from './opportunityRules';

const responseSchema = z.object({
  message: createTextSchema(limits.OpportunityResponseInput.message),
});

export function useResponseForm({ contribution, opportunity }: OpportunityProps) {
  const dispatch = useAppDispatch();
  const [createResponse] = api.useCreateOpportunityResponseMutation();
  const [responseId] = useState(randomUUID);
  const form = useForm({ resolver: zodResolver(responseSchema), defaultValues: { message: '' } });
  useDiscardGuard(form.formState.isDirty);

  const submitResponse = useFormSubmit(form, async ({ message }) => {
    const { state } = await createResponse({
      id: contribution.id,
      opportunityResponseInput: { id: responseId, message },
    }).unwrap();
    const changes = { viewerResponseState: state, responseCount: opportunity.responseCount + 1 };
    dispatch(patchCachedEntity(contribution, { opportunity: { ...opportunity, ...changes } }));
    playSuccessHaptic();
  });

  return { control: form.control, isSubmitting: form.formState.isSubmitting, submitResponse };
}
