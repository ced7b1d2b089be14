import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { Column } from '../../components/Layout';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { sizes } from '../../theme/tokens';
import { CodeInput } from './CodeInput';
import { FormIntro } from './FormIntro';
import { formatCountdown } from './rateLimit';
import { type CodeFormOptions, useCodeForm } from './useCodeForm';

interface CodeFormProps extends CodeFormOptions, ScreenHeaderProps {
  email: string;
}

/** Takes the code that was just sent to `email`, for a sign-in or an e-mail change. */
export function CodeForm({ email, verifyCode, requestCode, ...headerProps }: CodeFormProps) {
  const { t } = useTranslation();
  const form = useCodeForm({ verifyCode, requestCode });
  return (
    <FormScreen
      {...headerProps}
      hasSingleField
      footer={
        <Button
          label={t('common.continue')}
          isLoading={form.isVerifying}
          isDisabled={form.isRateLimited}
          onPress={form.submitCode}
        />
      }
    >
      <FormIntro title={t('auth.code.title')}>
        {t('auth.code.sentTo')} <Text isBold>{email}</Text>
      </FormIntro>
      <Column gap="md">
        <CodeInput
          value={form.code}
          onChange={form.changeCode}
          isInvalid={form.error !== undefined}
        />
        <FieldError message={form.error} />
        {form.error === undefined && (
          <Text variant="caption" color="textTertiary">
            {t('auth.code.hint')}
          </Text>
        )}
        <Column align="center" justify="center" style={styles.resend}>
          {form.resendDelaySeconds > 0 ? (
            <Text role="timer" variant="label" color="textTertiary" style={styles.countdown}>
              {t('auth.code.resendIn', { time: formatCountdown(form.resendDelaySeconds) })}
            </Text>
          ) : (
            <Button
              variant="text"
              size="pill"
              label={t('auth.code.resend')}
              isLoading={form.isResending}
              onPress={form.resendCode}
            />
          )}
        </Column>
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  resend: { minHeight: sizes.touchTarget },
  countdown: { fontVariant: ['tabular-nums'], textAlign: 'center' },
});
