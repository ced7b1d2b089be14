import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { COLLABORATION_POINTS, type OpportunityProps } from './opportunityRules';
import { useResponseForm } from './useResponseForm';

/** Opens the response form in a sheet. The message is kept while the sheet is closed. */
export function RespondButton(props: OpportunityProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, isSubmitting, submitResponse } = useResponseForm(props);
  const name = props.contribution.author.displayName;

  return (
    <Column gap="sm">
      <Button label={t('opportunity.respond.action')} onPress={() => setIsSheetOpen(true)} />
      <Text variant="caption" color="textTertiary" isCentered>
        {t('opportunity.respond.reward', { points: COLLABORATION_POINTS })}
      </Text>
      {isSheetOpen && (
        <Sheet
          title={t('opportunity.respond.title', { name })}
          onClose={() => setIsSheetOpen(false)}
        >
          <Column gap="lg">
            <FormTextField
              control={control}
              name="message"
              label={t('opportunity.respond.label')}
              placeholder={t(`opportunity.respond.placeholder.${props.opportunity.kind}`)}
              hint={t('opportunity.respond.hint', { name })}
              lengthLimit={limits.OpportunityResponseInput.message.maxLength}
              multiline
              style={styles.message}
            />
            <Button
              label={t('opportunity.respond.submit')}
              isLoading={isSubmitting}
              onPress={submitResponse}
            />
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

// A long message scrolls inside the input, so that the submit button stays above the keyboard.
const styles = StyleSheet.create({ message: { maxHeight: 160 } });
