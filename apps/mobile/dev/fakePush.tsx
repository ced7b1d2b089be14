import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../src/components/IconButton';
import { Column, Row } from '../src/components/Layout';
import { ListRow } from '../src/components/ListRow';
import type { Push, Reminder } from '../src/services/push';
import { createStyles } from '../src/theme/theme';
import { radius, spacing } from '../src/theme/tokens';

const PERMISSION_KEY = 'goodturn.pushPermission';
/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
let showBanner: ((reminder: Reminder | null) => void) | undefined;
let openSession: ((sessionId: string) => void) | undefined;

/** A Push that grants permission when asked and shows reminders in FakePushBanner. */
export const fakePush: Push = {
  async register() {
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  onReceive(listener) {
    openSession = listener;
    return () => (openSession = undefined);
  },
  async getPermissionStatus() {
    const status = await AsyncStorage.getItem(PERMISSION_KEY);
    return status === 'granted' || status === 'denied' ? status : 'undetermined';
  },
  async scheduleReminder(reminder) {
    await fakePush.cancelReminder(reminder.sessionId);
    const delayMs = Math.min(MAX_TIMEOUT_MS, (reminder.date?.getTime() ?? Date.now()) - Date.now());
    timeouts.set(
      reminder.sessionId,
      setTimeout(() => showBanner?.(reminder), delayMs),
    );
  },
  cancelReminder(sessionId) {
    clearTimeout(timeouts.get(sessionId));
    return Promise.resolve();
  },
  async clearReminders() {
    showBanner?.(null);
    await Promise.all([...timeouts.keys()].map(fakePush.cancelReminder));
  },
};

export function FakePushBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [reminder, setReminder] = useState<Reminder | null>(null);
  useEffect(() => {
    showBanner = setReminder;
  }, []);
  if (!reminder) return null;

  function openReminder(sessionId: string) {
    setReminder(null);
    openSession?.(sessionId);
  }

  return (
    <Row testID="push-banner" style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Column flex={1}>
        <ListRow
          icon="bell-ring-outline"
          iconColor="live"
          title={reminder.title}
          subtitle={reminder.body}
          trailing={null}
          onPress={() => openReminder(reminder.sessionId)}
        />
      </Column>
      <IconButton icon="close" label="Dismiss notification" onPress={() => setReminder(null)} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: 480,
    paddingLeft: spacing.md,
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
