import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { api } from '../../api/api';
import type { CommunitySummary, LiveSession } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { createFieldIssue, createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { playSuccessHaptic } from '../../services/haptics';
import type { AudienceValue } from '../audience/audienceValue';

const schema = z
  .object({
    title: createTextSchema(limits.LiveTitle),
    isScheduled: z.boolean(),
    scheduledAt: z.string().nullable(),
    audience: z.custom<AudienceValue>(),
    giftsEnabled: z.boolean(),
  })
  .refine(({ isScheduled, scheduledAt }) => !isScheduled || scheduledAt !== null, {
    ...createFieldIssue('required'),
    path: ['scheduledAt'],
  });

/** The form that creates a Live, or edits `session`. */
export function useLiveForm(
  session: LiveSession | undefined,
  community: CommunitySummary | undefined,
) {
  const { goBack, replaceCreateFlow } = useNavigator();
  const [createSession] = api.useCreateLiveSessionMutation();
  const [updateSession] = api.useUpdateLiveSessionMutation();
  const [id] = useState(() => session?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: session?.title ?? '',
      isScheduled: session !== undefined,
      scheduledAt: session?.scheduledAt ?? null,
      audience: {
        audience: session?.audience ?? (community ? 'community' : 'public'),
        community: session?.community ?? community,
      },
      giftsEnabled: session?.giftsEnabled ?? false,
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async ({ title, giftsEnabled, audience, ...values }) => {
    const hasNewTime = values.isScheduled && values.scheduledAt !== session?.scheduledAt;
    const fields = {
      title,
      giftsEnabled,
      scheduledAt: hasNewTime ? (values.scheduledAt ?? undefined) : undefined,
    };
    if (session) {
      await updateSession({ id, liveSessionUpdate: fields }).unwrap();
    } else {
      await createSession({
        liveSessionInput: {
          id,
          ...fields,
          audience: audience.audience,
          communityId: audience.community?.id,
        },
      }).unwrap();
    }
    playSuccessHaptic();
    releaseGuard();
    if (session) goBack();
    else replaceCreateFlow('LiveRoom', { id });
  });

  return { form, submitForm };
}
