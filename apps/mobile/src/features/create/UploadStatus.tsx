import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isUploaded } from '../media/attachment';
import { type ContributionValues, listAttachments } from './contributionValues';

function countPendingUploads(values: ContributionValues): number {
  return listAttachments(values).filter((attachment) => !isUploaded(attachment)).length;
}

/** Explains why a submission is waiting. Renders nothing once every upload has finished. */
export function UploadStatus({ control }: { control: Control<ContributionValues> }) {
  const { t } = useTranslation();
  const count = useWatch({ control, compute: countPendingUploads });
  const message = count > 0 ? t('create.pendingUploads', { count }) : undefined;
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {message}
    </Text>
  );
}
