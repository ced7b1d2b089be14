import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { useServices } from '../../services/services';
import { ClearCacheRow } from './ClearCacheRow';
import { ExportRow } from './ExportRow';
import { AppearanceRow, LanguageRow } from './PreferenceRows';
import { ProfileCard } from './ProfileCard';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { passkeys } = useServices();
  const { email } = useAccount();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <ProfileCard />
        <SettingsSection title={t('settings.sections.signIn')}>
          <ListRow
            icon="email-outline"
            title={t('auth.email.label')}
            subtitle={email}
            onPress={() => openScreen('ChangeEmail')}
          />
          {passkeys.isSupported() && (
            <ListRow
              icon="key-outline"
              title={t('settings.passkeys.title')}
              subtitle={t('settings.passkeys.subtitle')}
              onPress={() => openScreen('Passkeys')}
            />
          )}
          <ListRow
            icon="tablet-cellphone"
            title={t('settings.devices.title')}
            subtitle={t('settings.devices.subtitle')}
            onPress={() => openScreen('Devices')}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.preferences')}>
          <ListRow
            icon="bell-outline"
            title={t('settings.notifications.title')}
            subtitle={t('settings.notifications.subtitle')}
            onPress={() => openScreen('NotificationSettings')}
          />
          <AppearanceRow />
          <LanguageRow />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.data')}>
          <ListRow
            icon="account-cancel-outline"
            title={t('people.blocked.title')}
            onPress={() => openScreen('BlockedPeople')}
          />
          <ExportRow />
          <ClearCacheRow />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.about')}>
          <ListRow
            icon="book-open-outline"
            title={t('legal.guidelines.title')}
            onPress={() => openScreen('Guidelines')}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('legal.privacy.title')}
            onPress={() => openScreen('Privacy')}
          />
        </SettingsSection>
        <Divider />
        <View>
          <SignOutRow />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('settings.deletion.title')}
            onPress={() => openScreen('DeleteAccount')}
          />
        </View>
        <Column align="center" gap="sm" paddingVertical="sm">
          <Logo size={36} />
          <Text selectable variant="caption" color="textTertiary">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
