import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { LegalLinks } from '../legal/LegalLinks';
import { SignInForm } from './SignInForm';

const COLUMN_WIDTH = 440;
/** Keeps the field's error and the submit button below it above the keyboard. */
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.xxxl;

export function SignInScreen() {
  const { t } = useTranslation();
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  return (
    <Screen leading={null} maxWidth={COLUMN_WIDTH} avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column justify="center" gap="xxl" style={styles.main}>
          <Column align="center" gap="md">
            <Logo size={84} />
            <Text role="heading" variant="numericDisplay" allowFontScaling={false} isCentered>
              {t('auth.signIn.appName')}
            </Text>
            <Text variant="content" color="textSecondary" isCentered>
              {t('auth.signIn.tagline')}
            </Text>
          </Column>
          {hasExpired && (
            <Notice
              icon="clock-alert-outline"
              title={t('auth.signIn.expired.title')}
              description={t('auth.signIn.expired.description')}
            />
          )}
          <SignInForm />
        </Column>
        <LegalLinks />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  main: { flexGrow: 1, paddingVertical: spacing.sm },
});
