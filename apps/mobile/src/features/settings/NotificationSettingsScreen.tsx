import { useTranslation } from 'react-i18next';

import type { NotificationKind } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { SettingsSection } from './SettingsSection';
import { useMutedKinds } from './useMutedKinds';

interface KindSwitchProps {
  kind: NotificationKind;
  icon: IconName;
  iconColor?: ColorName;
}

function KindSwitch({ kind, ...iconProps }: KindSwitchProps) {
  const { t } = useTranslation();
  const { mutedKinds, setKindMuted } = useMutedKinds();
  return (
    <SwitchRow
      {...iconProps}
      title={t(`settings.notifications.kinds.${kind}.title`)}
      subtitle={t(`settings.notifications.kinds.${kind}.subtitle`)}
      value={!mutedKinds.includes(kind)}
      onChange={(isEnabled) => setKindMuted(kind, !isEnabled)}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.notifications.title')}>
      <ScrollContent>
        <Text color="textSecondary">{t('settings.notifications.description')}</Text>
        <SettingsSection title={t('settings.notifications.badges')}>
          <KindSwitch kind="reply" icon="message-outline" />
          <KindSwitch kind="mention" icon="at" />
          <KindSwitch kind="helpful_mark" icon="leaf" iconColor="reputation" />
          <KindSwitch kind="follow" icon="account-plus-outline" />
        </SettingsSection>
        <SettingsSection title={t('settings.notifications.alerts')}>
          <KindSwitch kind="live_reminder" icon="access-point" iconColor="live" />
        </SettingsSection>
        <NotificationPermissionNotice />
      </ScrollContent>
    </Screen>
  );
}
