import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/api';
import type { LiveParticipantRole, LiveRoom } from '../../api/generated';
import { CountBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { UserLine } from '../../components/UserLine';
import { useRequest } from '../../hooks/useRequest';

/** The host's control that lists the requests to speak. */
export function RaisedHandsButton({ room: { session, raisedHands } }: { room: LiveRoom }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [updateParticipant] = api.useUpdateLiveParticipantMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function setRole(userId: string, role: LiveParticipantRole) {
    const isUpdated = await runRequest(() =>
      updateParticipant({ id: session.id, userId, liveParticipantUpdate: { role } }).unwrap(),
    );
    if (isUpdated && raisedHands.length === 1) setIsOpen(false);
  }

  return (
    <View>
      <IconButton
        icon="hand-back-right-outline"
        color="textSecondary"
        label={t('live.hand.listWithCount', { value: raisedHands.length })}
        onPress={() => setIsOpen(true)}
      />
      <View style={styles.badge}>
        <CountBadge count={raisedHands.length} />
      </View>
      {isOpen && (
        <Sheet title={t('live.hand.list')} onClose={() => setIsOpen(false)}>
          {raisedHands.length === 0 && (
            <EmptyState
              icon="hand-back-right-outline"
              title={t('live.hand.emptyTitle')}
              description={t('live.hand.emptyDescription')}
            />
          )}
          {raisedHands.map((user) => (
            <Column key={user.id} gap="xs" paddingVertical="xs">
              <UserLine user={user} />
              <ButtonRow>
                <Button
                  size="pill"
                  label={t('live.hand.approve')}
                  accessibilityLabel={t('live.hand.approveName', { name: user.displayName })}
                  onPress={() => void setRole(user.id, 'speaker')}
                />
                <Button
                  size="pill"
                  variant="outline"
                  label={t('live.hand.decline')}
                  accessibilityLabel={t('live.hand.declineName', { name: user.displayName })}
                  onPress={() => void setRole(user.id, 'viewer')}
                />
              </ButtonRow>
            </Column>
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
