import { useTranslation } from 'react-i18next';

import type { LiveSession } from '../../api/generated';
import { useFormat } from '../../i18n/useFormat';

/** "On now", "128 here", "Tomorrow, 6:00 PM" or "3 Jan, 6:00 PM · Ended" */
export function useSessionSummary({
  state,
  viewerCount,
  startedAt,
  scheduledAt,
}: LiveSession): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (state === 'live' && viewerCount === 0) return t('live.onNow');
  if (state === 'live') return t('live.viewersHere', { value: viewerCount });
  return t(`live.rowDetail.${state}`, { time: formatDateTime(startedAt ?? scheduledAt) });
}
