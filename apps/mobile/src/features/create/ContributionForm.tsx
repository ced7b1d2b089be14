import { type ReactNode, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Contribution } from '../../api/generated';
import { FormScreen } from '../../components/FormScreen';
import { Column } from '../../components/Layout';
import { PendingPickContext } from '../media/useAttachmentPicker';
import { ContentField } from './fields/ContentField';
import { PublicationFields } from './fields/PublicationFields';
import { FormActions, type FormActionsProps } from './FormActions';
import { FORM_LAYOUTS } from './formLayouts';
import { InputAccessoryProvider, InputAccessoryScope, InputAccessorySlot } from './InputAccessory';

interface ContributionFormProps extends Omit<
  FormActionsProps,
  'hasPendingPick' | 'offlineMessage'
> {
  title: string;
  trailing?: ReactNode;
  /** The contribution that the form edits. It is absent for a draft. */
  published?: Contribution;
  /** Gives the first required field focus. */
  autoFocus?: boolean;
}

/** The form of one type, for a draft or an edit. */
export function ContributionForm({
  title,
  trailing,
  published,
  autoFocus,
  ...props
}: ContributionFormProps) {
  const { t } = useTranslation();
  const { form, type } = props;
  const fieldProps = { control: form.control, setFocus: form.setFocus, type, published };
  const { fields, requiredFields } = FORM_LAYOUTS[type];
  const [pendingPickCount, changePendingPickCount] = useReducer(
    (count, countChange: number) => count + countChange,
    0,
  );
  return (
    <InputAccessoryProvider>
      <FormScreen
        title={title}
        trailing={trailing}
        accessory={<InputAccessorySlot />}
        footer={
          <FormActions
            {...props}
            offlineMessage={t(published ? 'create.edit.offline' : 'create.offline')}
            hasPendingPick={pendingPickCount > 0}
          />
        }
      >
        <InputAccessoryScope>
          {/* A change of pointerEvents would otherwise reparent the native inputs and drop their focus. */}
          <Column
            collapsable={false}
            gap="xl"
            style={form.formState.isSubmitting && styles.submitting}
          >
            <PendingPickContext value={changePendingPickCount}>
              {fields.map((name) => (
                <ContentField
                  key={name}
                  name={name}
                  autoFocus={autoFocus && name === requiredFields[0]}
                  {...fieldProps}
                />
              ))}
            </PendingPickContext>
            <PublicationFields {...fieldProps} />
          </Column>
        </InputAccessoryScope>
      </FormScreen>
    </InputAccessoryProvider>
  );
}

const styles = StyleSheet.create({
  // The submitted values are already fixed, so a further change would be lost.
  submitting: { pointerEvents: 'none' },
});
