import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LiveStatistics } from '../../api/generated';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

const FIGURES = ['peakViewerCount', 'messageCount', 'giftCount', 'giftCoins'] as const;

export function HostSummary({ statistics }: { statistics: LiveStatistics }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Card paddingVertical="md">
      <Row gap="sm" wrap>
        {FIGURES.map((figure) => (
          <Column key={figure} accessible style={styles.figure}>
            <Text variant="title" color={figure === 'giftCoins' ? 'coin' : 'textPrimary'}>
              {formatNumber(statistics[figure])}
            </Text>
            <Text variant="caption" color="textTertiary">
              {t(`live.summary.${figure}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
