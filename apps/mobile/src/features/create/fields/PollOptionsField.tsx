import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { limits } from '../../../api/limits.generated';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Card, Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { spacing } from '../../../theme/tokens';
import type { ContributionFieldProps } from './fieldProps';

export function PollOptionsField({ control, published, setFocus }: ContributionFieldProps) {
  const { t } = useTranslation();
  const { fields: options, append, remove } = useFieldArray({ control, name: 'pollOptions' });
  const { minItems, maxItems } = limits.PollOptionLabels;

  function getReturnKeyProps(index: number): TextInputProps {
    if (index === options.length - 1) return { enterKeyHint: 'done' };
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(`pollOptions.${index + 1}.label`),
    };
  }

  if (published?.poll?.areOptionsEditable === false) {
    return (
      <Field label={t('create.poll.options')} hint={t('errors.code.poll_has_votes')}>
        {published.poll.options.map(({ id, label }) => (
          <Card key={id} padding="md">
            <Text color="textSecondary">{label}</Text>
          </Card>
        ))}
      </Field>
    );
  }
  return (
    <Column gap="md">
      {options.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`pollOptions.${index}.label`}
          label={t('create.poll.option', { number: index + 1 })}
          lengthLimit={limits.PollOptionLabel.maxLength}
          {...getReturnKeyProps(index)}
          trailing={
            options.length > minItems && (
              <View style={styles.removeButton}>
                <IconButton
                  icon="close"
                  size={20}
                  color="textSecondary"
                  label={t('create.poll.removeOption', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            )
          }
        />
      ))}
      {options.length < maxItems && (
        <Button
          size="pill"
          variant="outline"
          icon="plus"
          label={t('create.poll.addOption')}
          onPress={() => append({ label: '' })}
          style={styles.addButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start' },
});
