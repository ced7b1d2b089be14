import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api } from '../../api/api';
import type { CommunityMember } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card, Row } from '../../components/Layout';
import { UserLine } from '../../components/UserLine';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';
import { GUTTER, spacing } from '../../theme/tokens';

const DECISIONS = [
  { key: 'approve', state: 'active', variant: 'primary' },
  { key: 'decline', state: 'removed', variant: 'outline' },
] as const;

interface JoinRequestCardProps {
  communityId: string;
  request: CommunityMember;
}

export function JoinRequestCard({ communityId, request }: JoinRequestCardProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const runRequest = useRequest();
  const [updateMembership, { isError, originalArgs }] = api.useUpdateMembershipMutation();
  const { user, wasRemoved, createdAt } = request;
  const name = user.displayName;
  // The buttons stay inactive until the refetch removes the card.
  const submittedState = isError ? undefined : originalArgs?.membershipUpdate.state;

  function decideRequest({ key, state }: (typeof DECISIONS)[number]) {
    void runRequest(
      () =>
        updateMembership({
          id: communityId,
          userId: user.id,
          membershipUpdate: { state, expectedState: 'requested' },
        }).unwrap(),
      { successMessage: t(`community.requests.${key}.success`, { name }) },
    );
  }

  return (
    <Card style={styles.card}>
      <UserLine user={user} caption={`@${user.handle} · ${formatAge(createdAt)}`} />
      {wasRemoved && (
        <Row>
          <Badge color="danger" icon="history" label={t('community.requests.wasRemoved')} />
        </Row>
      )}
      <ButtonRow>
        {DECISIONS.map((decision) => (
          <Button
            key={decision.key}
            size="pill"
            variant={decision.variant}
            label={t(`community.requests.${decision.key}.label`)}
            accessibilityLabel={t(`community.requests.${decision.key}.labelWithName`, { name })}
            isLoading={submittedState === decision.state}
            isDisabled={submittedState !== undefined && submittedState !== decision.state}
            onPress={() => decideRequest(decision)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: spacing.sm },
});
