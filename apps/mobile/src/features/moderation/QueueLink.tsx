import { useTranslation } from 'react-i18next';

import { CountBadge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';

interface QueueLinkProps {
  icon: IconName;
  title: string;
  /** The number of items that await a decision. */
  count: number;
  onPress: () => void;
}

export function QueueLink({ count, ...rowProps }: QueueLinkProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      subtitle={count === 0 ? t('moderation.nonePending') : t('moderation.pendingCount', { count })}
      trailing={
        <Row gap="xs">
          <CountBadge count={count} />
          <Icon name="chevron-right" />
        </Row>
      }
    />
  );
}
