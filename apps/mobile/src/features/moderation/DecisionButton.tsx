import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentProps, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormTextField, type TextFieldProps } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';

interface DecisionButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'size'> {
  sheet: { title: string; description: string; confirmLabel: string; isDestructive: boolean };
  noteField: TextFieldProps & { lengthLimit: number };
  successMessage: string;
  sendDecision: (note: string) => Promise<unknown>;
}

/**
 * Opens a sheet that collects the note of a staff or moderator decision. The button owns the form,
 * so a typed note survives closing the sheet.
 */
export function DecisionButton({
  sheet,
  noteField,
  successMessage,
  sendDecision,
  ...buttonProps
}: DecisionButtonProps) {
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const noteSchema = createTextSchema({
    minLength: noteField.isOptional ? 0 : 1,
    maxLength: noteField.lengthLimit,
  });
  const form = useForm({
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note: '' },
  });
  const { isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async ({ note }) => {
    await sendDecision(note);
    setIsSheetOpen(false);
    showToast(successMessage);
  });

  return (
    <>
      <Button {...buttonProps} size="pill" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={sheet.title} onClose={() => setIsSheetOpen(false)}>
          <Column gap="lg">
            <Text color="textSecondary">{sheet.description}</Text>
            <FormTextField {...noteField} control={form.control} name="note" autoComplete="off" />
            <Button
              label={sheet.confirmLabel}
              variant={sheet.isDestructive ? 'danger' : 'primary'}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
