import { useState } from 'react';

import type { PasskeyChallenge, PasskeyResponse } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { useRequest } from '../../hooks/useRequest';
import type { PasskeyCeremony } from '../../services/passkeys';
import { getDeviceName } from './deviceName';

interface PasskeyPromptOptions {
  requestChallenge: () => Promise<PasskeyChallenge>;
  runCeremony: PasskeyCeremony;
  submitResponse: (passkeyResponse: PasskeyResponse) => Promise<void>;
  /** Shown if the authenticator fails. A cancellation shows nothing. */
  failureMessage: string;
}

/** The steps that registration and sign-in share: challenge, system prompt and response. */
export function usePasskeyPrompt({
  requestChallenge,
  runCeremony,
  submitResponse,
  failureMessage,
}: PasskeyPromptOptions) {
  const runRequest = useRequest();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);

  function openPrompt() {
    setIsPending(true);
    void runRequest(async () => {
      const { challengeId, options } = await requestChallenge();
      const credential = await runCeremony(options).catch(() => {
        showToast(failureMessage, 'error');
        return null;
      });
      if (credential)
        await submitResponse({ challengeId, credential, deviceName: getDeviceName() });
    }).finally(() => setIsPending(false));
  }

  return { openPrompt, isPending };
}
