import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api } from '../../api/api';
import type { Thread, UserSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useRequest } from '../../hooks/useRequest';
import { useBlockAction } from '../people/useBlockAction';
import { getThreadTitle } from './threadText';

interface RequestActionsProps {
  thread: Thread;
  onDeclined?: () => void;
}

export function RequestActions({ thread, onDeclined }: RequestActionsProps) {
  const { id, inviter } = thread;
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [acceptThread, { isLoading: isAccepting }] = api.useAcceptThreadMutation();
  const [leaveThread, { isLoading: isDeclining }] = api.useLeaveThreadMutation();
  const title = getThreadTitle(t, thread);

  function acceptRequest() {
    void runRequest(() => acceptThread({ id }).unwrap(), {
      successMessage: t('messaging.request.accepted'),
    });
  }

  function declineRequest() {
    void runRequest(async () => {
      await leaveThread({ id }).unwrap();
      onDeclined?.();
    });
  }

  return (
    <Row gap="sm" wrap>
      <Button
        label={t('messaging.request.accept')}
        accessibilityLabel={`${t('messaging.request.accept')}: ${title}`}
        size="pill"
        isLoading={isAccepting}
        isDisabled={isDeclining}
        onPress={acceptRequest}
        style={styles.button}
      />
      <Button
        label={t('messaging.request.decline')}
        accessibilityLabel={`${t('messaging.request.decline')}: ${title}`}
        size="pill"
        variant="outline"
        isLoading={isDeclining}
        isDisabled={isAccepting}
        onPress={declineRequest}
        style={styles.button}
      />
      {inviter && <BlockButton user={inviter} />}
    </Row>
  );
}

function BlockButton({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const { label, onPress } = useBlockAction(user);
  return (
    <Button
      label={t('messaging.request.block')}
      accessibilityLabel={label}
      size="pill"
      variant="outline"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
