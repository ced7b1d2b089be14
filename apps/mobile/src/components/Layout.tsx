import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius, spacing, type SpacingName } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  paddingHorizontal?: SpacingName;
  paddingVertical?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  wrap?: boolean;
}

export function Column({
  gap,
  padding,
  paddingHorizontal = padding,
  paddingVertical = padding,
  align,
  justify,
  flex,
  wrap,
  style,
  ...props
}: LayoutProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    paddingHorizontal: paddingHorizontal && spacing[paddingHorizontal],
    paddingVertical: paddingVertical && spacing[paddingVertical],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps) {
  const styles = useStyles();
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

export function Card({ padding = 'lg', gap = 'md', style, ...props }: LayoutProps) {
  const styles = useStyles();
  return <Column {...props} padding={padding} gap={gap} style={[styles.card, style]} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  divider: { height: 1, backgroundColor: colors.divider },
}));
