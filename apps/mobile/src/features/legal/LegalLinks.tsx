import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes } from '../../theme/tokens';

function LegalLink({ label, screen }: { label: string; screen: 'Guidelines' | 'Privacy' }) {
  const { openScreen } = useNavigator();
  return (
    <Touchable role="link" onPress={() => openScreen(screen)} style={styles.link}>
      <Text variant="caption" color="textTertiary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <Row justify="center" gap="xs" wrap>
      <LegalLink label={t('legal.guidelines.title')} screen="Guidelines" />
      <Text aria-hidden variant="caption" color="textTertiary">
        ·
      </Text>
      <LegalLink label={t('legal.privacy.title')} screen="Privacy" />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
