import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';

interface DecisionSheetProps {
  decision: 'decline' | 'paid' | 'failed';
  /** The creator's name and, for a payout, its formatted amount. */
  subject: { name: string; amount?: string };
  noteLengthLimit: number;
  onSubmit: (note: string) => Promise<unknown>;
  onClose: () => void;
}

/** Collects the reason or payment reference that a staff decision requires, and sends the decision. */
export function DecisionSheet(props: DecisionSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`studio.decision.${props.decision}.title`)} onClose={props.onClose}>
      <DecisionForm {...props} />
    </Sheet>
  );
}

function DecisionForm({
  decision,
  subject,
  noteLengthLimit,
  onSubmit,
  onClose,
}: DecisionSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const noteSchema = createTextSchema({ minLength: 1, maxLength: noteLengthLimit });
  const form = useForm({
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note: '' },
  });
  const isRefusal = decision !== 'paid';

  const submitForm = useFormSubmit(form, async ({ note }) => {
    await onSubmit(note);
    showToast(t(`studio.decision.${decision}.success`));
    onClose();
  });

  return (
    <Column gap="lg">
      <Text color="textSecondary">
        {t(`studio.decision.${decision}.description`, {
          name: subject.name,
          amount: subject.amount,
        })}
      </Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t(`studio.decision.${decision}.noteLabel`)}
        lengthLimit={noteLengthLimit}
        multiline={isRefusal}
        autoCorrect={isRefusal}
        autoCapitalize={isRefusal ? 'sentences' : 'none'}
        autoComplete="off"
      />
      <Button
        label={t(`studio.decision.${decision}.confirm`)}
        variant={isRefusal ? 'danger' : 'primary'}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}
