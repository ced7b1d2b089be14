import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { TierSubscription } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';
import { useAppDispatch } from '../../store/hooks';

function getRenewalStatus({ state, willRenew, isCancelled }: TierSubscription) {
  if (state === 'lapsed') return 'lapsed';
  if (willRenew) return 'renewing';
  return isCancelled ? 'cancelled' : 'discontinued';
}

interface RenewalControlsProps {
  subscription: TierSubscription;
  /** Further buttons, after Cancel or Resume. */
  children?: ReactNode;
}

/** States when a membership renews or ends, and cancels or resumes its renewal. */
export function RenewalControls({ subscription, children }: RenewalControlsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [updateSubscription, { isLoading, isSuccess }] = api.useUpdateTierSubscriptionMutation();
  const { id, tier } = subscription;
  const status = getRenewalStatus(subscription);
  const date = formatDate(subscription.renewsAt);
  const action = status === 'renewing' ? 'cancel' : 'resume';
  const statusText = t(`tier.renewal.status.${status}`, { date });
  useAnnouncement(isSuccess ? statusText : undefined);

  async function sendUpdate() {
    const tierSubscriptionUpdate = { isCancelled: action === 'cancel' };
    const updatedSubscription = await updateSubscription({ id, tierSubscriptionUpdate }).unwrap();
    dispatch(patchCachedEntity(subscription, updatedSubscription));
  }

  function toggleRenewal() {
    const confirmation = {
      title: t('tier.renewal.cancelTitle', { tier: tier.name }),
      description: t('tier.renewal.cancelDescription', { date }),
      confirmLabel: t('tier.renewal.cancel'),
      cancelLabel: t('tier.renewal.keep'),
      isDestructive: true,
    };
    void runRequest(sendUpdate, action === 'cancel' ? { confirmation } : {});
  }

  return (
    <Column gap="sm">
      <Text color="textSecondary">{statusText}</Text>
      <Row gap="sm" wrap>
        {(status === 'renewing' || status === 'cancelled') && (
          <Button
            label={t(`tier.renewal.${action}`)}
            accessibilityLabel={`${t(`tier.renewal.${action}`)}: ${tier.name}`}
            variant={action === 'cancel' ? 'outline' : 'primary'}
            size="pill"
            isLoading={isLoading}
            onPress={toggleRenewal}
          />
        )}
        {children}
      </Row>
    </Column>
  );
}
