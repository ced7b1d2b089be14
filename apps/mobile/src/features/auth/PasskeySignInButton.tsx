import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';
import { usePasskeyPrompt } from './usePasskeyPrompt';

export function PasskeySignInButton() {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const dispatch = useAppDispatch();
  const [beginSignIn] = api.useBeginPasskeySignInMutation();
  const [finishSignIn] = api.useFinishPasskeySignInMutation();

  const { openPrompt, isPending } = usePasskeyPrompt({
    requestChallenge: () => beginSignIn().unwrap(),
    runCeremony: passkeys.getCredential,
    async submitResponse(passkeyResponse) {
      const grant = await finishSignIn({ passkeyResponse }).unwrap();
      await dispatch(startSession(grant));
    },
    failureMessage: t('auth.passkey.signInFailed'),
  });

  return (
    <Button
      variant="outline"
      icon="key"
      label={t('auth.passkey.signIn')}
      isLoading={isPending}
      onPress={openPrompt}
    />
  );
}
