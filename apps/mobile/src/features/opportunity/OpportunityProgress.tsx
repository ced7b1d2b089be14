import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpportunityState } from '../../api/generated';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/theme';
import { radius } from '../../theme/tokens';

const STAGES: OpportunityState[] = ['open', 'in_progress', 'completed'];
const CANCELLED_STAGES: OpportunityState[] = ['open', 'cancelled'];

const BAR_COLORS = {
  open: 'accent',
  in_progress: 'accent',
  completed: 'reputation',
  cancelled: 'border',
} as const;

export function OpportunityProgress({ state }: { state: OpportunityState }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stages = state === 'cancelled' ? CANCELLED_STAGES : STAGES;
  const currentIndex = stages.indexOf(state);
  return (
    <Row
      accessible
      role="group"
      aria-label={t('opportunity.status', { state: t(`opportunity.state.${state}`) })}
      align="flex-start"
      gap="sm"
    >
      {stages.map((stage, index) => (
        <Column key={stage} flex={1} gap="xs">
          <View
            style={[
              styles.bar,
              { backgroundColor: colors[index <= currentIndex ? BAR_COLORS[state] : 'divider'] },
            ]}
          />
          <Text
            variant={stage === state ? 'label' : 'caption'}
            color={stage === state ? 'textPrimary' : 'textTertiary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`opportunity.state.${stage}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radius.full } });
