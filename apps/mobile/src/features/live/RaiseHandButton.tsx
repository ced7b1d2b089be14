import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { LiveRoom } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { useRequest } from '../../hooks/useRequest';

/** A viewer's control that asks to speak, or withdraws the request. */
export function RaiseHandButton({ room: { session, isHandRaised } }: { room: LiveRoom }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [raiseHand] = api.useRaiseHandMutation();
  const [lowerHand] = api.useLowerHandMutation();

  if (isHandRaised) {
    return (
      <IconButton
        icon="hand-back-right"
        color="accent"
        label={t('live.hand.lower')}
        onPress={() => void runRequest(() => lowerHand({ id: session.id }).unwrap())}
      />
    );
  }
  return (
    <IconButton
      icon="hand-back-right-outline"
      color="textSecondary"
      label={t('live.hand.raise')}
      onPress={() =>
        void runRequest(() => raiseHand({ id: session.id }).unwrap(), {
          successMessage: t('live.hand.raised'),
        })
      }
    />
  );
}
