import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { findSummaryText, listAttachments } from './contributionValues';
import type { Draft } from './draftsSlice';

const MAX_TITLE_LENGTH = 60;

function truncateText(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_TITLE_LENGTH).join('') + ellipsis;
}

export function useDraftSummary({ values, updatedAt }: Draft) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();

  function describeLastEdit() {
    const today = dayjs();
    if (today.isSame(updatedAt, 'day'))
      return t('create.draft.editedToday', { time: formatTime(updatedAt) });
    if (today.subtract(1, 'day').isSame(updatedAt, 'day')) return t('create.draft.editedYesterday');
    return t('create.draft.editedOn', { date: formatDate(updatedAt) });
  }

  const hasFailedUpload = listAttachments(values).some((attachment) => attachment.failure);
  const status = hasFailedUpload ? t('create.draft.uploadFailed') : describeLastEdit();
  return {
    title: truncateText(findSummaryText(values) ?? t('create.draft.untitled')),
    subtitle: `${t(`common.contributionType.${values.type}`)} · ${status}`,
    hasFailedUpload,
  };
}
