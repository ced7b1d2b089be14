import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { spacing } from '../../theme/tokens';
import { COIN_ICON } from '../wallet/coinIcon';

const styles = StyleSheet.create({ row: { columnGap: spacing.sm }, button: { flexGrow: 1 } });

const OUTLINE_PILL = { variant: 'outline', size: 'pill', style: styles.button } as const;

/** The buttons on the viewer's own profile. */
export function OwnerActions() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { isStaff } = useAccount();
  return (
    <Row wrap style={styles.row}>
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
    </Row>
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
