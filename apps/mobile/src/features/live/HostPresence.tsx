import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmDialog';

/** A room ends without its host, so this keeps the screen on and asks before the host leaves. */
export function HostPresence() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  usePreventRemove(true, ({ data: { action } }) => {
    void confirmAction({
      title: t('live.leave.title'),
      description: t('live.leave.description'),
      confirmLabel: t('live.leave.action'),
      cancelLabel: t('live.leave.keep'),
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
  return null;
}
