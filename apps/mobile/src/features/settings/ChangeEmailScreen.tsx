import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { BackButton } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { CodeForm } from '../auth/CodeForm';
import { EmailField } from '../auth/EmailField';
import { useEmailChange } from './useEmailChange';

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { form, submitEmail, pendingEmail, clearPendingEmail, requestCode, verifyCode } =
    useEmailChange();
  useAndroidBack(pendingEmail !== undefined, clearPendingEmail);

  if (pendingEmail !== undefined) {
    return (
      <CodeForm
        title={t('settings.email.title')}
        leading={<BackButton onPress={clearPendingEmail} />}
        email={pendingEmail}
        verifyCode={(code) => verifyCode({ email: pendingEmail, code })}
        requestCode={() => requestCode(pendingEmail)}
      />
    );
  }
  return (
    <FormScreen
      title={t('settings.email.title')}
      hasSingleField
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submitEmail}
        />
      }
    >
      <Notice
        icon="email-outline"
        title={account.email}
        description={t('settings.email.current')}
      />
      <EmailField
        control={form.control}
        label={t('settings.email.label')}
        hint={t('settings.email.hint')}
        autoFocus
        onSubmitEditing={submitEmail}
      />
    </FormScreen>
  );
}
