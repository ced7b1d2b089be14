import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { BackButton } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { GUTTER, sizes, spacing } from '../../theme/tokens';
import { useOwnTag } from './useOwnTag';

/** The title shares its line with the button. */
const MAX_TITLE_SCALE = 1.2;

/** The tag's name, with the button that adds it to the viewer's tags or removes it. */
export function TagHeader({ tag }: { tag: string }) {
  const { t } = useTranslation();
  const { isOwnTag, isSaving, toggleTag } = useOwnTag(tag);
  const buttonKey = isOwnTag ? 'added' : 'add';
  return (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      <Column flex={1}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >{`#${tag}`}</Text>
      </Column>
      <Button
        size="pill"
        variant="outline"
        icon={isOwnTag ? 'check' : 'plus'}
        label={t(`discover.tag.${buttonKey}.label`)}
        accessibilityLabel={t(`discover.tag.${buttonKey}.description`)}
        isLoading={isSaving}
        onPress={toggleTag}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingLeft: spacing.xs, paddingRight: GUTTER },
});
