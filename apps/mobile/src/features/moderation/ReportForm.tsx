import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { Column } from '../../components/Layout';
import { RadioRow } from '../../components/ListRow';
import { BackButton } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { REPORT_REASONS, type ReportFormOptions, useReportForm } from './useReportForm';

export function ReportForm(options: ReportFormOptions) {
  const { t } = useTranslation();
  const { control, isSubmitting, submitReport } = useReportForm(options);
  const {
    field: { value: selectedReason, onChange: selectReason },
    fieldState,
  } = useController({ control, name: 'reason' });
  const question = t(`moderation.report.question.${options.target.targetType}`);
  return (
    <FormScreen
      title={t('common.report')}
      leading={<BackButton kind="close" />}
      footer={
        <>
          {/* The list of reasons is taller than a small screen, so its error is pinned. */}
          <FieldError message={fieldState.error?.message} />
          <Button
            label={t('moderation.report.submit')}
            isLoading={isSubmitting}
            onPress={submitReport}
          />
        </>
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {question}
        </Text>
        <Text color="textSecondary">{t('moderation.report.privacy')}</Text>
      </Column>
      <View role="radiogroup" aria-label={question}>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`moderation.reason.${reason}.label`)}
            subtitle={t(`moderation.reason.${reason}.summary`)}
            isSelected={reason === selectedReason}
            onSelect={() => selectReason(reason)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="details"
        label={t('moderation.report.details')}
        placeholder={t('moderation.report.detailsPlaceholder')}
        lengthLimit={limits.ReportInput.details.maxLength}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
