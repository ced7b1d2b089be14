import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { useSignOut } from '../auth/useSignOut';
import { ONBOARDING_STEPS, type OnboardingStep } from './useOnboardingForm';

export function OnboardingHeader({ step, onBack }: { step: OnboardingStep; onBack: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email } = useAccount();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const { confirmSignOut, isSigningOut } = useSignOut({
    title: t('auth.signOut.title'),
    description: t('onboarding.signOutDescription', { email }),
    confirmLabel: t('auth.signOut.action'),
  });
  useAndroidBack(stepIndex > 0, onBack);

  return (
    <>
      <ScreenHeader
        leading={stepIndex > 0 ? <BackButton onPress={onBack} /> : null}
        trailing={
          <Button
            variant="text"
            size="pill"
            label={t('auth.signOut.action')}
            isLoading={isSigningOut}
            onPress={confirmSignOut}
          />
        }
      />
      <Row
        accessible
        role="img"
        aria-label={t('onboarding.progress', {
          step: stepIndex + 1,
          total: ONBOARDING_STEPS.length,
        })}
        gap="sm"
        paddingHorizontal="lg"
        paddingVertical="sm"
      >
        {ONBOARDING_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.filledSegment]} />
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.divider },
  filledSegment: { backgroundColor: colors.accent },
}));
