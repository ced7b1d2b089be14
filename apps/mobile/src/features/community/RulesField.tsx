import { type Control, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { spacing } from '../../theme/tokens';
import type { CommunityFormValues } from './communityFormValues';

const RULE_INPUT_MIN_HEIGHT = 68;

export function RulesField({ control }: { control: Control<CommunityFormValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'rules' });
  // The server reports a rule as `rules.N`, whereas its input is named `rules.N.text`.
  const { errors } = useFormState({ control, name: 'rules' });
  return (
    <Field label={t('community.tabs.rules.label')} isOptional>
      <Column gap="md">
        <Text variant="caption" color="textTertiary">
          {t('community.form.rulesHint', { value: limits.CommunityRules.maxItems })}
        </Text>
        {fields.map(({ id }, index) => (
          <FormTextField
            key={id}
            control={control}
            name={`rules.${index}.text`}
            label={t('community.form.rule', { value: index + 1 })}
            error={errors.rules?.[index]?.message}
            lengthLimit={limits.CommunityRule.maxLength}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            style={styles.input}
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  icon="close"
                  size={20}
                  color="textSecondary"
                  label={t('community.form.removeRule', { value: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            }
          />
        ))}
        {fields.length < limits.CommunityRules.maxItems && (
          <Button
            size="pill"
            variant="outline"
            icon="plus"
            label={t('community.form.addRule')}
            onPress={() => append({ text: '' })}
            style={styles.addButton}
          />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: RULE_INPUT_MIN_HEIGHT },
  removeButton: { alignSelf: 'flex-start', marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start' },
});
