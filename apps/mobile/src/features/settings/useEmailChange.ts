import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { describeError, hasErrorCode } from '../../api/errors';
import type { EmailChange } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { useEmailForm } from '../auth/useEmailForm';

export function useEmailChange() {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const account = useAccount();
  const showToast = useToast();
  const [requestEmailChangeCode] = api.useRequestEmailChangeCodeMutation();
  const [changeEmail] = api.useChangeEmailMutation();
  /** The address that a code has been sent to. */
  const [pendingEmail, setPendingEmail] = useState<string>();
  const clearPendingEmail = () => setPendingEmail(undefined);

  const requestCode = (email: string) =>
    requestEmailChangeCode({ codeRequest: { email } }).unwrap();

  const { form, submitEmail } = useEmailForm({
    currentEmail: account.email,
    async requestCode({ email }) {
      await requestCode(email);
      setPendingEmail(email);
    },
  });

  async function verifyCode(emailChange: EmailChange) {
    try {
      await changeEmail({ emailChange }).unwrap();
      showToast(t('settings.email.changed'));
      goBack();
    } catch (error) {
      // The server reveals that an address is taken only after a correct code.
      if (!hasErrorCode(error, 'email_taken')) throw error;
      clearPendingEmail();
      form.setError('email', { message: describeError(error) });
    }
  }

  return { form, submitEmail, pendingEmail, clearPendingEmail, requestCode, verifyCode };
}
