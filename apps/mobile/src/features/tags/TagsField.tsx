import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { Field, FieldError, FieldFrame, type FieldProps } from '../../components/Field';
import { Input } from '../../components/Input';
import { sizes, spacing } from '../../theme/tokens';
import { TagSuggestions } from './TagSuggestions';
import { type TagInputOptions, useTagInput } from './useTagInput';

const DEFAULT_SUGGESTION_COUNT = 5;

interface TagsFieldProps extends TagInputOptions, Omit<FieldProps, 'children' | 'counter'> {
  placeholder?: string;
  suggestionCount?: number;
  /** Suggested after the tags in use, of which a new server has none. */
  fallbackSuggestions?: string[];
}

export function TagsField({
  label,
  hint,
  error,
  isOptional,
  placeholder,
  suggestionCount = DEFAULT_SUGGESTION_COUNT,
  fallbackSuggestions = [],
  ...options
}: TagsFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const input = useTagInput(options);
  const tagCount = input.committedTags.length;
  const errorMessage = input.limitError ?? error;

  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={errorMessage ? undefined : hint}
      counter={tagCount > 0 ? `${tagCount}/${options.maxCount}` : undefined}
    >
      <FieldFrame
        isFocused={isFocused}
        isInvalid={errorMessage !== undefined}
        style={styles.tokens}
      >
        {input.committedTags.map((tag) => (
          <Chip
            key={tag}
            isSelected
            icon="close"
            label={tag}
            onPress={() => input.removeTag(tag)}
          />
        ))}
        <Input
          aria-label={label}
          placeholder={placeholder ?? t('tags.placeholder')}
          value={input.text}
          onChangeText={input.changeText}
          onSubmitEditing={input.commitText}
          onEndEditing={input.commitText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior={input.text === '' ? 'blurAndSubmit' : 'submit'}
          style={styles.input}
        />
      </FieldFrame>
      <FieldError message={errorMessage} />
      {tagCount < options.maxCount && !input.limitError && (
        <TagSuggestions
          prefix={input.typedTag}
          excludedTags={input.committedTags}
          fallbackTags={fallbackSuggestions}
          maxCount={suggestionCount}
          onSelect={input.addTag}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tokens: {
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  input: { flexGrow: 1, width: 120, minHeight: sizes.touchTarget, padding: 0 },
});
