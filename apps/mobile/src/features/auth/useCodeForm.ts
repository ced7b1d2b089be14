import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, hasErrorCode } from '../../api/errors';
import { useToast } from '../../components/Toast';
import { useRequest } from '../../hooks/useRequest';
import { CODE_LENGTH } from './CodeInput';
import { describeRetryDelay, getRetryDelaySeconds } from './rateLimit';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export interface CodeFormOptions {
  verifyCode: (code: string) => Promise<unknown>;
  requestCode: () => Promise<unknown>;
}

/** The state of a CodeForm. A complete code is submitted without a press. */
export function useCodeForm({ verifyCode, requestCode }: CodeFormOptions) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [isResending, setIsResending] = useState(false);
  const verifyDelay = useCountdown(0);
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS);

  function handleVerifyError(error: unknown) {
    const delaySeconds = getRetryDelaySeconds(error);
    if (delaySeconds > 0) verifyDelay.startCountdown(delaySeconds);
    else if (hasErrorCode(error, 'invalid_code')) setCodeError(describeError(error));
    else throw error;
  }

  async function submitCode(submittedCode: string) {
    if (isVerifying || verifyDelay.isRunning) return;
    const isComplete = submittedCode.length === CODE_LENGTH;
    setCodeError(isComplete ? undefined : t('auth.code.incomplete'));
    if (!isComplete) return;
    setIsVerifying(true);
    await runRequest(() => verifyCode(submittedCode).catch(handleVerifyError));
    setIsVerifying(false);
  }

  function changeCode(nextCode: string) {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  function handleResendSuccess() {
    changeCode('');
    resendDelay.startCountdown(RESEND_DELAY_SECONDS);
    showToast(t('auth.code.resent'));
  }

  function handleResendError(error: unknown) {
    const delaySeconds = getRetryDelaySeconds(error);
    if (delaySeconds === 0) throw error;
    resendDelay.startCountdown(delaySeconds);
    showToast(describeRetryDelay(delaySeconds), 'error');
  }

  async function resendCode() {
    setIsResending(true);
    await runRequest(() => requestCode().then(handleResendSuccess, handleResendError));
    setIsResending(false);
  }

  return {
    code,
    error: verifyDelay.isRunning ? describeRetryDelay(verifyDelay.remainingSeconds) : codeError,
    isRateLimited: verifyDelay.isRunning,
    isVerifying,
    isResending,
    resendDelaySeconds: resendDelay.remainingSeconds,
    changeCode,
    submitCode: () => void submitCode(code),
    resendCode: () => void resendCode(),
  };
}
