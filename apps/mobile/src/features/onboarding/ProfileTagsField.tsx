import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../api/limits.generated';
import { TagsField } from '../tags/TagsField';
import type { ProfileValues } from './profileForm';

interface ProfileTagsFieldProps {
  control: Control<ProfileValues>;
  suggestionCount?: number;
}

export function ProfileTagsField({ control, suggestionCount }: ProfileTagsFieldProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'tags' });
  return (
    <TagsField
      label={t('onboarding.tags.label')}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      maxCount={limits.ProfileInput.tags.maxItems}
      suggestionCount={suggestionCount}
      fallbackSuggestions={t('onboarding.tags.suggestions', { returnObjects: true })}
    />
  );
}
