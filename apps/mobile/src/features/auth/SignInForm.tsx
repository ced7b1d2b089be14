import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNavigator } from '../../navigation/useNavigator';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../store/hooks';
import { EmailField } from './EmailField';
import { PasskeySignInButton } from './PasskeySignInButton';
import { useEmailForm } from './useEmailForm';

export function SignInForm() {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const { openScreen } = useNavigator();
  const expiredSessionEmail = useAppSelector((state) => state.session.account?.email);
  const [requestSignInCode] = api.useRequestSignInCodeMutation();

  const { form, submitEmail } = useEmailForm({
    initialEmail: expiredSessionEmail,
    async requestCode(codeRequest) {
      await requestSignInCode({ codeRequest }).unwrap();
      openScreen('Code', codeRequest);
    },
  });

  return (
    <Column gap="md">
      <EmailField
        control={form.control}
        label={t('auth.email.label')}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('auth.email.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitEmail}
      />
      {passkeys.isSupported() && (
        <>
          <Text variant="caption" color="textTertiary" isCentered>
            {t('auth.signIn.or')}
          </Text>
          <PasskeySignInButton />
        </>
      )}
    </Column>
  );
}
