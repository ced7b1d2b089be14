import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Community, CommunitySettings } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { useConfirm } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ImageField } from '../media/ImageField';
import { TagsField } from '../tags/TagsField';
import { CategoryChips } from './CategoryChips';
import {
  communityFormSchema,
  NEW_COMMUNITY_VALUES,
  toCommunitySettings,
  toFormValues,
} from './communityFormValues';
import { RulesField } from './RulesField';
import { VisibilityField } from './VisibilityField';

interface CommunityFormProps extends ScreenHeaderProps {
  /** The community to edit. It is undefined for a new one. */
  community?: Community;
  submitLabel: string;
  saveSettings: (settings: CommunitySettings) => Promise<Community>;
  /** May navigate away without the discard question. */
  onSaved: (community: Community) => void;
}

/** The screen that creates a community or edits its settings. */
export function CommunityForm({
  community,
  submitLabel,
  saveSettings,
  onSaved,
  ...headerProps
}: CommunityFormProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    resolver: zodResolver(communityFormSchema),
    defaultValues: community ? toFormValues(community) : NEW_COMMUNITY_VALUES,
  });
  const { control, formState } = form;
  const releaseGuard = useDiscardGuard(formState.isDirty || isUploading);

  const confirmPrivateVisibility = () =>
    confirmAction({
      title: t('community.form.makePrivate.title'),
      description: t('community.form.makePrivate.description'),
      confirmLabel: t('community.form.makePrivate.confirm'),
      isDestructive: true,
    });

  const submitForm = useFormSubmit(form, async (values) => {
    const isBecomingPrivate = community?.visibility === 'public' && values.visibility === 'private';
    if (isBecomingPrivate && !(await confirmPrivateVisibility())) return;
    const savedCommunity = await saveSettings(toCommunitySettings(values));
    releaseGuard();
    onSaved(savedCommunity);
  });

  return (
    <FormScreen
      {...headerProps}
      footer={
        <Button
          label={isUploading ? t('community.form.uploading') : submitLabel}
          isDisabled={isUploading}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('community.form.name')}
        placeholder={t('community.form.namePlaceholder')}
        lengthLimit={limits.CommunityName.maxLength}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Field label={t('community.form.category')}>
            <ChipGroup>
              <CategoryChips value={field.value} onChange={field.onChange} />
            </ChipGroup>
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('community.form.description')}
        placeholder={t('community.form.descriptionPlaceholder')}
        lengthLimit={limits.CommunityDescription.maxLength}
        multiline
      />
      <VisibilityField control={control} isReadOnly={community?.visibility === 'private'} />
      <Controller
        control={control}
        name="banner"
        render={({ field }) => (
          <ImageField
            label={t('community.form.banner')}
            shape="banner"
            value={field.value}
            onChange={field.onChange}
            onUploadingChange={setIsUploading}
          />
        )}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field, fieldState }) => (
          <TagsField
            label={t('community.form.tags')}
            hint={t('community.form.tagsHint')}
            isOptional
            maxCount={limits.CommunityTags.maxItems}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <RulesField control={control} />
    </FormScreen>
  );
}
