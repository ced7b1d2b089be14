import { StyleSheet, View } from 'react-native';

import { tintColor } from '../theme/colors';
import { createStyles } from '../theme/theme';

/** Marks the row that is open in the detail pane. Render it as the first child of a full-width row. */
export function RowHighlight() {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.highlight]} />;
}

const useStyles = createStyles((colors) => ({
  highlight: {
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: tintColor(colors.accent, 0.06),
    pointerEvents: 'none',
  },
}));
