import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '../../api/generated';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { spacing } from '../../theme/tokens';

const MAX_SCORE_SCALE = 1.3;

/** The score as a large figure, with the number of people helped. */
export function ReputationScore({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Row wrap style={styles.score}>
      <Text
        variant="numericDisplay"
        color={profile.reputation < 0 ? 'danger' : 'reputation'}
        maxFontSizeMultiplier={MAX_SCORE_SCALE}
      >
        {formatNumber(profile.reputation)}
      </Text>
      <Column style={styles.caption}>
        <Text variant="label">{t('reputation.title')}</Text>
        <Text variant="caption" color="textTertiary">
          {t('reputation.peopleHelped', { count: profile.reputationSummary.peopleHelpedCount })}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  score: { flexShrink: 1, columnGap: spacing.md },
  caption: { flexShrink: 1, gap: 2 },
});
