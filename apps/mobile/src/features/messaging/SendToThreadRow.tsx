import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
// On Android, React Native's own ScrollView loses its gesture to the sheet around it.
import { ScrollView } from 'react-native-gesture-handler';

import { api } from '../../api/api';
import type { Thread } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { usePagedItems } from '../../components/PagedList';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../store/hooks';
import { useColors } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { enqueueMessage } from './messageQueueSlice';
import { ThreadAvatar } from './ThreadAvatar';
import { getThreadTitle } from './threadText';

/** Multiplied by the font scale, so that a name does not break inside a word. */
const THREAD_WIDTH = 80;

interface SendToThreadRowProps {
  contributionId: string;
  onSent: () => void;
}

/** Sends a contribution to a recent thread. Renders nothing while the viewer has none. */
export function SendToThreadRow({ contributionId, onSent }: SendToThreadRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const query = api.useThreadsInfiniteQuery({ state: 'active' });
  const threads = usePagedItems(query).filter(({ canSend }) => canSend);
  const [selectedThread, setSelectedThread] = useState<Thread>();

  function sendContribution(thread: Thread) {
    dispatch(enqueueMessage({ threadId: thread.id, body: '', contributionId }));
    showToast(t('messaging.share.sending', { name: getThreadTitle(t, thread) }));
    onSent();
  }

  if (threads.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle>{t('messaging.share.title')}</SectionTitle>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {threads.map((thread) => {
          const isSelected = thread.id === selectedThread?.id;
          return (
            <Touchable
              key={thread.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedThread(thread)}
              style={[styles.thread, { width: THREAD_WIDTH * Math.max(1, fontScale) }]}
            >
              <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
                <ThreadAvatar thread={thread} size={48} />
              </View>
              <Text variant="caption" isCentered numberOfLines={2} style={styles.title}>
                {thread.opportunity?.title ?? getThreadTitle(t, thread)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      {selectedThread && (
        <Button label={t('common.send')} onPress={() => sendContribution(selectedThread)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.full, borderColor: 'transparent' },
  title: { alignSelf: 'stretch' },
});
