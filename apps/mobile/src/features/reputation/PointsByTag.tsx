import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TagPoints } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes, spacing } from '../../theme/tokens';

const COLLAPSED_TAG_COUNT = 4;

/** A bar per tag, scaled to the highest. Renders nothing when `tagPoints` is empty. */
export function PointsByTag({ tagPoints }: { tagPoints: TagPoints[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { openScreen } = useNavigator();
  const [isExpanded, setIsExpanded] = useState(false);
  if (tagPoints.length === 0) return null;

  const maxPoints = Math.max(...tagPoints.map(({ points }) => points));
  const visibleEntries = isExpanded ? tagPoints : tagPoints.slice(0, COLLAPSED_TAG_COUNT);
  return (
    <Column gap="xs">
      <SectionTitle>{t('reputation.byTag')}</SectionTitle>
      {visibleEntries.map(({ tag, points }) => (
        <Touchable
          key={tag}
          aria-label={t('reputation.tagPoints', { tag, count: points })}
          onPress={() => openScreen('Tag', { tag })}
          style={styles.row}
        >
          <Row gap="md" justify="space-between">
            <Text numberOfLines={1}>{tag}</Text>
            <Text variant="label" color="reputation" style={styles.points}>
              {formatNumber(points)}
            </Text>
          </Row>
          <ProgressBar fraction={points / maxPoints} color="reputation" />
        </Touchable>
      ))}
      {visibleEntries.length < tagPoints.length && (
        <Button
          variant="text"
          size="pill"
          label={t('reputation.showAllTags', { value: tagPoints.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
  points: { flexShrink: 0 },
});
