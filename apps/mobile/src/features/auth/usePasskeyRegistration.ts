import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { useToast } from '../../components/Toast';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import { usePasskeyPrompt } from './usePasskeyPrompt';

export function usePasskeyRegistration(onRegistered?: () => void) {
  const { t } = useTranslation();
  const { passkeys } = useServices();
  const showToast = useToast();
  const [beginRegistration] = api.useBeginPasskeyRegistrationMutation();
  const [finishRegistration] = api.useFinishPasskeyRegistrationMutation();

  return usePasskeyPrompt({
    requestChallenge: () => beginRegistration().unwrap(),
    runCeremony: passkeys.createCredential,
    async submitResponse(passkeyResponse) {
      await finishRegistration({ passkeyResponse }).unwrap();
      playSuccessHaptic();
      showToast(t('auth.passkey.added'));
      onRegistered?.();
    },
    failureMessage: t('auth.passkey.addFailed'),
  });
}
