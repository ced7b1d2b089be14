import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { api } from '../../api/api';
import type { LiveRoom, LiveStream } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { receiveServerEvent } from '../../api/realtimeSlice';
import { Chip } from '../../components/Chip';
import { Composer } from '../../components/Composer';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { GUTTER, spacing } from '../../theme/tokens';
import { GiftTray } from './GiftTray';
import { RaisedHandsButton } from './RaisedHandsButton';
import { RaiseHandButton } from './RaiseHandButton';

const STREAMS = ['stage', 'chat'] as const;

/** Each edit takes a new id, so only a retry of the same text is treated as the same message. */
const createDraft = (body: string) => ({ id: randomUUID(), body });

export function RoomComposer({ room }: { room: LiveRoom }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [sendMessage, { isLoading }] = api.useSendLiveMessageMutation();
  const [draft, setDraft] = useState(() => createDraft(''));
  const [chosenStream, setChosenStream] = useState<LiveStream>('stage');
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  useAndroidBack(useIsFocused() && isTrayOpen, () => setIsTrayOpen(false));
  const [previousRole, setPreviousRole] = useState(room.role);
  if (room.role !== previousRole) {
    setPreviousRole(room.role);
    // Text that a viewer was typing for the chat must not go to the stage on approval.
    setChosenStream(draft.body === '' ? 'stage' : 'chat');
  }
  const stream = room.role === 'viewer' ? 'chat' : chosenStream;

  async function sendDraft() {
    const liveMessageInput = { id: draft.id, body: draft.body.trim(), kind: stream };
    const message = await sendMessage({ id: room.session.id, liveMessageInput }).unwrap();
    // Shows the message even while the socket is reconnecting.
    dispatch(receiveServerEvent({ type: `live.${stream}`, message }));
    // Keeps anything that was typed during the request.
    setDraft((current) => createDraft(current.body.replace(draft.body, '').trimStart()));
  }

  function toggleTray() {
    Keyboard.dismiss();
    setIsTrayOpen(!isTrayOpen);
  }

  return (
    <>
      <GiftTray room={room} isOpen={isTrayOpen} />
      <Composer
        placeholder={t(`live.${stream}.placeholder`)}
        value={draft.body}
        onChangeText={(body) => setDraft(createDraft(body))}
        onFocus={() => setIsTrayOpen(false)}
        lengthLimit={limits.LiveMessageInput.body.maxLength}
        isSending={isLoading}
        onSend={() => void runRequest(sendDraft)}
        idleActions={
          (room.role === 'viewer' || room.gifts.length > 0) && (
            <>
              {room.role === 'viewer' && <RaiseHandButton room={room} />}
              {room.gifts.length > 0 && (
                <IconButton
                  icon={isTrayOpen ? 'gift' : 'gift-outline'}
                  color="coin"
                  label={t('live.gift.tray')}
                  isChecked={isTrayOpen}
                  onPress={toggleTray}
                />
              )}
            </>
          )
        }
      >
        {room.role !== 'viewer' && (
          <Row justify="space-between" style={styles.stageControls}>
            <Row gap="sm">
              {STREAMS.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`live.${option}.title`)}
                  isSelected={option === stream}
                  onPress={() => setChosenStream(option)}
                />
              ))}
            </Row>
            {room.role === 'host' && <RaisedHandsButton room={room} />}
          </Row>
        )}
      </Composer>
    </>
  );
}

const styles = StyleSheet.create({
  stageControls: { paddingLeft: GUTTER, paddingRight: spacing.xs, marginVertical: -spacing.xs },
});
