import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/api';
import type { LiveReminder } from '../../api/generated';
import { receiveServerEvent } from '../../api/realtimeSlice';
import { i18n } from '../../i18n/i18n';
import { createFormatters } from '../../i18n/useFormat';
import { clearUserData, expireSession } from '../../store/sessionSlice';
import type { AppThunk, StartListening } from '../../store/types';
import { setScheduledReminders } from './remindersSlice';

/**
 * Makes the device's notifications match the server's list. A reminder that is already due is shown
 * at once, unless the device had scheduled it and so has shown it.
 */
function syncReminders(reminders: LiveReminder[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    if ((await push.getPermissionStatus()) !== 'granted' || !getState().session.token) return;
    const previousStartTimes = getState().reminders.startTimes;
    const startTimes = Object.fromEntries(
      reminders.map(({ sessionId, scheduledAt }) => [sessionId, scheduledAt]),
    );
    dispatch(setScheduledReminders(startTimes));

    for (const sessionId of Object.keys(previousStartTimes)) {
      if (!(sessionId in startTimes)) await push.cancelReminder(sessionId);
    }
    const { formatTime } = createFormatters(i18n.t, i18n.language);
    for (const { sessionId, title, hostName, scheduledAt, remindAt } of reminders) {
      const isDue = Date.parse(remindAt) <= Date.now();
      if (isDue && previousStartTimes[sessionId] === scheduledAt) continue;
      await push.scheduleReminder({
        sessionId,
        title: i18n.t('live.reminder.title', { name: hostName, time: formatTime(scheduledAt) }),
        body: title,
        date: isDue ? null : new Date(remindAt),
      });
    }
  };
}

export function registerLiveListeners(startListening: StartListening) {
  startListening({
    actionCreator: receiveServerEvent,
    effect: ({ payload: event }, { dispatch }) => {
      const isReminder = event.type === 'activity' && event.kind === 'live_reminder';
      if (isReminder || ['ready', 'live.schedule', 'live.start', 'live.end'].includes(event.type)) {
        dispatch(api.util.invalidateTags(['LiveList']));
      }
    },
  });
  startListening({
    matcher: api.endpoints.getLiveReminders.matchFulfilled,
    effect: (action, { dispatch }) => dispatch(syncReminders(action.payload.items)),
  });
  startListening({
    matcher: isAnyOf(clearUserData, expireSession),
    effect: (_action, { extra }) => extra.push.clearReminders(),
  });
}
