import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';

const schema = z.object({ name: createTextSchema(limits.GroupName) });

interface GroupNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function GroupNameSheet({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
}: GroupNameSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: initialName } });
  const submitForm = useFormSubmit(form, ({ name }) => onSubmit(name));
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="lg">
        <FormTextField
          control={form.control}
          name="name"
          label={t('messaging.group.name')}
          lengthLimit={limits.GroupName.maxLength}
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Button label={submitLabel} isLoading={form.formState.isSubmitting} onPress={submitForm} />
      </Column>
    </Sheet>
  );
}
