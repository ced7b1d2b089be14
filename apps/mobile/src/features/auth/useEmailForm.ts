import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { CodeRequest } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { i18n } from '../../i18n/i18n';
import { describeRetryDelay, getRetryDelaySeconds } from './rateLimit';

/** Catches typing mistakes only. The server parses the address. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function createEmailFormSchema(currentEmail: string | undefined) {
  return z.object({
    email: createTextSchema({ maxLength: limits.Email.maxLength })
      .toLowerCase()
      .regex(EMAIL_PATTERN, { error: () => i18n.t('auth.email.invalid') })
      .refine((email) => email !== currentEmail, { error: () => i18n.t('auth.email.unchanged') }),
  });
}

interface EmailFormOptions {
  initialEmail?: string;
  /** Refused as a new address. */
  currentEmail?: string;
  requestCode: (codeRequest: CodeRequest) => Promise<void>;
}

/** A form that requests a code for an address, and shows a rate limit beside the field. */
export function useEmailForm({ initialEmail = '', currentEmail, requestCode }: EmailFormOptions) {
  const form = useForm({
    resolver: zodResolver(createEmailFormSchema(currentEmail)),
    values: { email: initialEmail },
  });

  const submitEmail = useFormSubmit(form, async (codeRequest) => {
    try {
      await requestCode(codeRequest);
    } catch (error) {
      const delaySeconds = getRetryDelaySeconds(error);
      if (delaySeconds === 0) throw error;
      form.setError('email', { message: describeRetryDelay(delaySeconds) });
    }
  });

  return { form, submitEmail };
}
