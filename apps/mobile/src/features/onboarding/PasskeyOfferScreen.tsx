import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { IconDisc } from '../../components/IconDisc';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { setPasskeyOfferPending } from '../../store/sessionSlice';
import { usePasskeyRegistration } from '../auth/usePasskeyRegistration';

const BENEFITS = [
  { name: 'speed', icon: 'lightning-bolt-outline' },
  { name: 'privacy', icon: 'shield-check-outline' },
  { name: 'recovery', icon: 'email-outline' },
] as const;

export function PasskeyOfferScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeOffer = () => dispatch(setPasskeyOfferPending(false));
  const { openPrompt, isPending } = usePasskeyRegistration(closeOffer);

  return (
    <FormScreen
      leading={null}
      footer={
        <>
          <Button label={t('auth.passkey.add')} isLoading={isPending} onPress={openPrompt} />
          <Button variant="text" label={t('onboarding.passkey.skip')} onPress={closeOffer} />
        </>
      }
    >
      <Column justify="center" gap="xxl" paddingHorizontal="sm" style={styles.content}>
        <Column align="center" gap="lg">
          <IconDisc icon="fingerprint" color="reputation" size={96} />
          <Text role="heading" variant="display" isCentered>
            {t('onboarding.passkey.title')}
          </Text>
        </Column>
        <View>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`onboarding.passkey.${name}.title`)}
              subtitle={t(`onboarding.passkey.${name}.description`)}
            />
          ))}
        </View>
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center' },
});
