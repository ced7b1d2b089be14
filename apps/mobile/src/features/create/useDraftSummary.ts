import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../store/hooks';
import { collapseWhitespace, truncateText } from '../richText/plainText';
import { findSummaryText, listAttachments } from './contributionValues';
import { type Draft, selectIsPublishing } from './draftsSlice';

const MAX_TITLE_LENGTH = 60;

export function useDraftSummary({ id, values, updatedAt, hasPublishFailed = false }: Draft) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const isPublishing = useAppSelector((state) => selectIsPublishing(state, id));
  const summaryText = findSummaryText(values) ?? t('create.draft.untitled');
  const hasFailedUpload = listAttachments(values).some((attachment) => attachment.failure);

  function describeStatus() {
    if (isPublishing) return t('create.draft.publishing');
    if (hasFailedUpload) return t('create.draft.uploadFailed');
    if (hasPublishFailed) return t('create.draft.publishFailed');
    const today = dayjs();
    if (today.isSame(updatedAt, 'day'))
      return t('create.draft.editedToday', { time: formatTime(updatedAt) });
    if (today.subtract(1, 'day').isSame(updatedAt, 'day')) return t('create.draft.editedYesterday');
    return t('create.draft.editedOn', { date: formatDate(updatedAt) });
  }

  return {
    title: truncateText(collapseWhitespace(summaryText), MAX_TITLE_LENGTH, '…'),
    subtitle: `${t(`common.contributionType.${values.type}`)} · ${describeStatus()}`,
    hasFailure: !isPublishing && (hasFailedUpload || hasPublishFailed),
    isPublishing,
  };
}
