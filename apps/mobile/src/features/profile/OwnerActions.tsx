import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { COIN_ICON } from '../wallet/coinIcon';

const OUTLINE_PILL = { variant: 'outline', size: 'pill' } as const;

/** The buttons on the viewer's own profile. */
export function OwnerActions() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { isStaff } = useAccount();
  return (
    <>
      <Button
        {...OUTLINE_PILL}
        label={t('profile.edit')}
        onPress={() => openScreen('EditProfile')}
      />
      <Button
        {...OUTLINE_PILL}
        label={t('profile.wallet')}
        icon={COIN_ICON}
        iconColor="coin"
        onPress={() => openScreen('Wallet')}
      />
      <Button
        {...OUTLINE_PILL}
        label={t('profile.studio')}
        icon="chart-timeline-variant-shimmer"
        onPress={() => openScreen('Studio')}
      />
      {isStaff && <ReviewButton />}
    </>
  );
}

function ReviewButton() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { data: counts } = api.useGetReviewCountsQuery();
  const pendingCount = counts
    ? counts.openReportCount + counts.pendingCreatorCount + counts.requestedPayoutCount
    : 0;
  return (
    <Button
      {...OUTLINE_PILL}
      label={
        pendingCount > 0
          ? t('profile.reviewWithCount', { value: pendingCount })
          : t('profile.review')
      }
      icon="shield-check-outline"
      onPress={() => openScreen('Review')}
    />
  );
}
