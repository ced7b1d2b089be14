import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits.generated';
import { Divider } from '../../../components/Layout';
import { useAccount } from '../../../hooks/useAccount';
import { AccessField } from '../../access/AccessField';
import { AudienceField } from '../../audience/AudienceField';
import { TagsField } from '../../tags/TagsField';
import type { ContributionFieldProps } from './fieldProps';

/** The fields that every type has: audience, tags and access. */
export function PublicationFields({ control, type, published }: ContributionFieldProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { errors } = useFormState({ control, name: ['tags', 'audience', 'access'] });
  const { field: tags } = useController({ control, name: 'tags' });
  const { field: audience } = useController({ control, name: 'audience' });
  const { field: access } = useController({ control, name: 'access' });
  return (
    <>
      <Divider />
      <AudienceField
        value={audience.value}
        onChange={audience.onChange}
        isReadOnly={published !== undefined}
        error={errors.audience?.message}
      />
      <TagsField
        label={t('create.tags.label')}
        hint={t(type === 'opportunity' ? 'create.opportunity.tagsHint' : 'create.tags.hint')}
        isOptional
        value={tags.value}
        onChange={tags.onChange}
        maxCount={limits.ContributionTags.maxItems}
        suggestionCount={3}
        fallbackSuggestions={account.tags}
        error={errors.tags?.message}
      />
      <AccessField value={access.value} onChange={access.onChange} errors={errors.access} />
    </>
  );
}
