import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ContributionForm } from './ContributionForm';
import { useDraftForm } from './useDraftForm';

/** The indicator shares the header with the title. */
const MAX_INDICATOR_SCALE = 1.2;

export function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  const { t } = useTranslation();
  const { form, isSaved, submitForm } = useDraftForm(route.params);
  const { type, draftId } = route.params;
  return (
    <ContributionForm
      form={form}
      type={type}
      autoFocus={draftId === undefined}
      title={t(`common.contributionType.${type}`)}
      trailing={isSaved && <SavedIndicator />}
      submitLabel={t('create.publish')}
      onSubmit={submitForm}
    />
  );
}

function SavedIndicator() {
  const { t } = useTranslation();
  return (
    <Row flex={1} gap="xs" justify="flex-end" style={styles.indicator}>
      <Icon name="check" size={16} color="textTertiary" />
      <Text
        variant="caption"
        color="textTertiary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_INDICATOR_SCALE}
      >
        {t('create.draft.saved')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ indicator: { paddingRight: spacing.md } });
