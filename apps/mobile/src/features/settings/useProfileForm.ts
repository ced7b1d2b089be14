import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import { describeError, hasErrorCode } from '../../api/errors';
import { useToast } from '../../components/Toast';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';
import { profileSchema, toProfileInput, toProfileValues } from '../onboarding/profileForm';

export function useProfileForm() {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const account = useAccount();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateProfile] = api.useUpdateProfileMutation();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: toProfileValues(account),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty || isUploading);

  const submitProfile = useFormSubmit(form, async (values) => {
    try {
      const profileInput = toProfileInput(values);
      const { handle, displayName, avatarUrl } = await updateProfile({ profileInput }).unwrap();
      dispatch(patchCachedEntity(account, { handle, displayName, avatarUrl }));
      showToast(t('settings.profile.saved'));
      releaseGuard();
      goBack();
    } catch (error) {
      if (!hasErrorCode(error, 'handle_taken')) throw error;
      form.setError('handle', { message: describeError(error) }, { shouldFocus: true });
    }
  });

  return { form, submitProfile, isUploading, setIsUploading };
}
