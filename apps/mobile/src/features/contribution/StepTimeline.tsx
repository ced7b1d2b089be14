import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { tintColor } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const MARKER_SIZE = 28;
/** A larger marker would take too much width from the step's text. */
const MAX_MARKER_SCALE = 1.4;

interface StepTimelineProps<Step> {
  steps: Step[];
  renderStep: (step: Step) => ReactNode;
}

/** A guide's steps, along a line of numbered markers. */
export function StepTimeline<Step>({ steps, renderStep }: StepTimelineProps<Step>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const markerSize = MARKER_SIZE * Math.min(useWindowDimensions().fontScale, MAX_MARKER_SCALE);
  return (
    <Column gap="xs" paddingVertical="sm">
      {steps.map((step, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} align="stretch" gap="md">
            <Column align="center" gap="xs">
              <View
                accessible
                role="heading"
                aria-label={t('contribution.guide.step', {
                  number: index + 1,
                  total: steps.length,
                })}
                style={[styles.marker, { minWidth: markerSize, minHeight: markerSize }]}
              >
                <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_MARKER_SCALE}>
                  {index + 1}
                </Text>
              </View>
              {hasNextStep && <View style={styles.connector} />}
            </Column>
            <Column flex={1} gap="md" style={hasNextStep && styles.stepSpacing}>
              {renderStep(step)}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: tintColor(colors.accent),
  },
  connector: { flex: 1, width: 2, borderRadius: radius.full, backgroundColor: colors.divider },
  stepSpacing: { paddingBottom: spacing.xl },
}));
