import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { AccessField } from '../access/AccessField';
import { getHeadline } from '../contribution/contributionText';
import { useAccessForm } from './useAccessForm';

/** Edits a paid contribution's price, tier and preview, or makes it free. */
export function EditAccessScreen({ route }: ScreenProps<'EditAccess'>) {
  const { contribution } = route.params;
  const { t } = useTranslation();
  const { fieldProps, isSubmitting, submitForm } = useAccessForm(contribution);
  return (
    <FormScreen
      title={t('studio.lockedContent.editTitle')}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Text variant="title" numberOfLines={3}>
        {getHeadline(t, contribution)}
      </Text>
      <AccessField {...fieldProps} />
    </FormScreen>
  );
}
