import type { ComponentType } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../../api/limits.generated';
import { Icon } from '../../../components/Icon';
import { FormTextField } from '../../../components/TextField';
import { sizes, spacing } from '../../../theme/tokens';
import { AttachmentsField } from '../../media/AttachmentsField';
import { type ContentFieldName, isFieldRequired } from '../formLayouts';
import { EndDateField } from './EndDateField';
import type { ContributionFieldProps } from './fieldProps';
import { KindField, SkillsField } from './OpportunityFields';
import { PollOptionsField } from './PollOptionsField';
import { RichTextField } from './RichTextField';
import { StepsField } from './StepsField';

const FIELD_COMPONENTS: Record<ContentFieldName, ComponentType<ContributionFieldProps>> = {
  kind: KindField,
  title: TitleField,
  body: BodyField,
  url: UrlField,
  attachments: MediaField,
  pollOptions: PollOptionsField,
  steps: StepsField,
  skills: SkillsField,
  endsAt: EndDateField,
};

/** One of the fields that depend on the contribution's type. */
export function ContentField({
  name,
  ...props
}: ContributionFieldProps & { name: ContentFieldName }) {
  const FieldComponent = FIELD_COMPONENTS[name];
  return <FieldComponent {...props} />;
}

function TitleField({ control, type, setFocus, autoFocus }: ContributionFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="title"
      label={t(type === 'question' || type === 'poll' ? 'create.question' : 'create.title')}
      placeholder={t(`create.type.${type}.titlePlaceholder`)}
      isOptional={!isFieldRequired(type, 'title')}
      lengthLimit={limits.Title.maxLength}
      // A long title wraps, but the return key inserts no line break.
      multiline
      submitBehavior="submit"
      enterKeyHint="next"
      onSubmitEditing={() => setFocus(type === 'poll' ? 'pollOptions.0.label' : 'body')}
      autoFocus={autoFocus}
      style={styles.title}
    />
  );
}

function BodyField({ control, type, autoFocus }: ContributionFieldProps) {
  const { t } = useTranslation();
  return (
    <RichTextField
      control={control}
      name="body"
      label={t(`create.type.${type}.bodyLabel`)}
      placeholder={t(`create.type.${type}.bodyPlaceholder`)}
      isOptional={!isFieldRequired(type, 'body')}
      isMarkdown={type === 'guide'}
      lengthLimit={limits.Body.maxLength}
      autoFocus={autoFocus}
      style={type === 'text' && styles.tallBody}
    />
  );
}

function UrlField({ control, setFocus, autoFocus }: ContributionFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="url"
      label={t('create.url.label')}
      placeholder={t('create.url.placeholder')}
      leading={<Icon name="link" color="textTertiary" />}
      inputMode="url"
      textContentType="URL"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      enterKeyHint="next"
      onSubmitEditing={() => setFocus('title')}
      autoFocus={autoFocus}
      style={styles.url}
    />
  );
}

function MediaField({ control }: ContributionFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'attachments' });
  return (
    <AttachmentsField
      label={t('create.attachments')}
      value={field.value}
      onChange={field.onChange}
      maxCount={limits.MediaIds.maxItems}
      allowVideo
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.button - 2, paddingTop: 14 },
  tallBody: { minHeight: 180 },
  url: { marginLeft: spacing.xs },
});
