import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '../../../api/limits.generated';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Card, Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { spacing } from '../../../theme/tokens';
import type { ContributionFieldProps } from './fieldProps';

export function PollOptionsField({ control, published }: ContributionFieldProps) {
  const { t } = useTranslation();
  const { fields: options, append, remove } = useFieldArray({ control, name: 'pollOptions' });
  const { minItems, maxItems } = limits.PollOptionLabels;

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
          enterKeyHint="done"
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
