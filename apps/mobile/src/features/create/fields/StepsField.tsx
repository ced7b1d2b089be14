import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { limits } from '../../../api/limits.generated';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { Column } from '../../../components/Layout';
import { playToggleHaptic } from '../../../services/haptics';
import type { ContributionFieldProps } from './fieldProps';
import { StepEditor } from './StepEditor';

export function StepsField({ control }: ContributionFieldProps) {
  const { t } = useTranslation();
  const { fields: steps, append, move, remove } = useFieldArray({ control, name: 'steps' });
  const { errors } = useFormState({ control, name: 'steps', exact: true });

  function moveStep(index: number, targetIndex: number) {
    move(index, targetIndex);
    playToggleHaptic();
    AccessibilityInfo.announceForAccessibility(t('create.guide.step', { number: targetIndex + 1 }));
  }

  return (
    <Column gap="md">
      {steps.map(({ id }, index) => (
        <StepEditor
          key={id}
          control={control}
          index={index}
          stepCount={steps.length}
          onMove={(targetIndex) => moveStep(index, targetIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      <FieldError message={errors.steps?.message} />
      {steps.length < limits.GuideStepInputs.maxItems && (
        <Button
          size="pill"
          variant="outline"
          icon="plus"
          label={t('create.guide.addStep')}
          onPress={() =>
            append({ body: '', attachments: [] }, { focusName: `steps.${steps.length}.body` })
          }
          style={styles.addButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start' } });
