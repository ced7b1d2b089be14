import { skipToken } from '@reduxjs/toolkit/query';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { api } from '../../api/api';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useAccount } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useColors } from '../../theme/theme';
import { handleSchema, partialHandleSchema, type ProfileValues } from './profileForm';

/** The result is 'unknown' without a handle or after a failed request; saving checks it again. */
function useHandleAvailability(handle: string | undefined) {
  const debouncedHandle = useDebouncedValue(handle);
  const { currentData, isFetching } = api.useGetHandleAvailabilityQuery(
    debouncedHandle === undefined ? skipToken : { handle: debouncedHandle },
  );
  if (handle === undefined) return 'unknown';
  if (handle !== debouncedHandle) return 'checking';
  if (currentData) return currentData.isAvailable ? 'available' : 'taken';
  return isFetching ? 'checking' : 'unknown';
}

interface HandleFieldProps {
  control: Control<ProfileValues>;
  onSubmitEditing?: () => void;
}

export function HandleField({ control, onSubmitEditing }: HandleFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const account = useAccount();
  const text = useWatch({ control, name: 'handle' });
  const handle = handleSchema.safeParse(text).data;
  const formatError = partialHandleSchema.safeParse(text).error?.issues[0]?.message;
  const availability = useHandleAvailability(handle === account.handle ? undefined : handle);

  return (
    <FormTextField
      control={control}
      name="handle"
      label={t('onboarding.handle.label')}
      hint={
        availability === 'available'
          ? t('onboarding.handle.available', { handle })
          : t('onboarding.handle.hint')
      }
      error={availability === 'taken' ? t('errors.code.handle_taken') : formatError}
      leading={
        <Text aria-hidden color="textTertiary">
          @
        </Text>
      }
      trailing={
        <>
          {availability === 'checking' && (
            <ActivityIndicator aria-hidden color={colors.textTertiary} />
          )}
          {availability === 'available' && (
            <Icon name="check-circle" size={20} color="reputation" />
          )}
        </>
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      onSubmitEditing={onSubmitEditing}
    />
  );
}
