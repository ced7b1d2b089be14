import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../api/limits.generated';
import { FormTextField } from '../../components/TextField';
import { ImageField } from '../media/ImageField';
import { HandleField } from './HandleField';
import type { ProfileValues } from './profileForm';

interface IdentityFieldsProps {
  form: UseFormReturn<ProfileValues>;
  onUploadingChange: (isUploading: boolean) => void;
  /** Called for the return key of the last field. */
  onSubmitEditing?: () => void;
}

/** The avatar, name and handle of a profile form. */
export function IdentityFields({ form, onUploadingChange, onSubmitEditing }: IdentityFieldsProps) {
  const { t } = useTranslation();
  const {
    field: { value: avatar, onChange: setAvatar },
  } = useController({ control: form.control, name: 'avatar' });
  return (
    <>
      <ImageField
        shape="avatar"
        label={t('onboarding.avatar')}
        value={avatar}
        onChange={setAvatar}
        onUploadingChange={onUploadingChange}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('onboarding.displayName')}
        lengthLimit={limits.ProfileInput.displayName.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <HandleField control={form.control} onSubmitEditing={onSubmitEditing} />
    </>
  );
}
