import { useTranslation } from 'react-i18next';

import type { Community } from '../../api/generated';
import { ShareSheet } from '../share/ShareSheet';

interface CommunityShareSheetProps {
  community: Community;
  onClose: () => void;
}

export function CommunityShareSheet({
  community: { id, name, visibility },
  onClose,
}: CommunityShareSheetProps) {
  const { t } = useTranslation();
  return (
    <ShareSheet
      title={name}
      path={`/g/${id}`}
      audienceNote={visibility === 'private' ? t('community.invite.privateNote') : undefined}
      onClose={onClose}
    />
  );
}
