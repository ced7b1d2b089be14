import { useTranslation } from 'react-i18next';

import type { LiveSession } from '../../api/generated';
import { ShareSheet } from '../share/ShareSheet';

export function LiveShareSheet({
  session,
  onClose,
}: {
  session: LiveSession;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { id, title, audience, host, community } = session;

  function getAudienceNote() {
    if (audience === 'followers') return t('live.share.followers', { name: host.displayName });
    if (community?.visibility === 'private')
      return t('live.share.members', { name: community.name });
    return undefined;
  }

  return (
    <ShareSheet
      title={title}
      path={`/l/${id}`}
      audienceNote={getAudienceNote()}
      onClose={onClose}
    />
  );
}
