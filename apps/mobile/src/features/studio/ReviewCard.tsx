import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UserSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { UserLine } from '../../components/UserLine';
import { useAccount } from '../../hooks/useAccount';

interface ReviewAction {
  label: string;
  variant: 'primary' | 'outline';
  onPress: () => void;
  isLoading?: boolean;
}

interface ReviewCardProps {
  user: UserSummary;
  caption: string;
  actions: ReviewAction[];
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
        {isOwnCase ? (
          <Text color="textSecondary">{t('errors.code.own_case')}</Text>
        ) : (
          <Row gap="sm" wrap>
            {actions.map((action) => (
              <Button
                key={action.label}
                {...action}
                accessibilityLabel={`${action.label}: ${user.displayName}`}
                size="pill"
                style={styles.action}
              />
            ))}
          </Row>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
