import { useTranslation } from 'react-i18next';

import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/TextField';
import { IdentityFields } from '../onboarding/IdentityFields';
import { ProfileTagsField } from '../onboarding/ProfileTagsField';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { form, submitProfile, isUploading, setIsUploading } = useProfileForm();
  return (
    <FormScreen
      title={t('settings.profile.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          isDisabled={isUploading}
          onPress={submitProfile}
        />
      }
    >
      <IdentityFields
        form={form}
        onUploadingChange={setIsUploading}
        onSubmitEditing={() => form.setFocus('bio')}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('settings.profile.bio')}
        placeholder={t('settings.profile.bioPlaceholder')}
        lengthLimit={limits.ProfileInput.bio.maxLength}
        isOptional
        multiline
      />
      <ProfileTagsField control={form.control} />
    </FormScreen>
  );
}
