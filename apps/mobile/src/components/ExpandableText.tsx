import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

/** More characters than fit on one line of the widest content column. */
const MAX_LINE_LENGTH = 95;

interface ExpandableTextProps extends TextProps {
  children: string;
  /** The line count while collapsed. */
  numberOfLines: number;
}

function estimateMinLineCount(text: string): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / MAX_LINE_LENGTH)), 0);
}

/** Text that starts collapsed if it exceeds `numberOfLines` at every screen width. */
export function ExpandableText({ numberOfLines, ...textProps }: ExpandableTextProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (estimateMinLineCount(textProps.children) <= numberOfLines) return <Text {...textProps} />;
  return (
    <View>
      <Text {...textProps} numberOfLines={isExpanded ? undefined : numberOfLines} />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="accent">
          {t(isExpanded ? 'common.showLess' : 'common.showMore')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the text, so that it adds no blank space.
  toggle: { minHeight: sizes.touchTarget, marginTop: -spacing.xl, paddingTop: spacing.xxl },
});
