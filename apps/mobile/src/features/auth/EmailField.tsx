import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CodeRequest } from '../../api/generated';
import { FormTextField, type TextFieldProps } from '../../components/TextField';

export function EmailField(props: TextFieldProps & { control: Control<CodeRequest> }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      name="email"
      placeholder={t('auth.email.placeholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
    />
  );
}
