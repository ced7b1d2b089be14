import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { Card, Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';

interface ReviewCardProps {
  user: UserSummary;
  caption: string;
  actions: ReactNode;
  children: ReactNode;
}

/** One case in a staff queue. The viewer's own case has no actions. */
export function ReviewCard({ user, caption, actions, children }: ReviewCardProps) {
  const { t } = useTranslation();
  const isOwnCase = useAccount().id === user.id;
  return (
    <Column paddingHorizontal="lg" paddingVertical="sm">
      <Card>
        <UserLine user={user} caption={caption} />
        {children}
        {isOwnCase ? <Text color="textSecondary">{t('errors.code.own_case')}</Text> : actions}
      </Card>
    </Column>
  );
}
