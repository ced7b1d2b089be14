import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../theme/tokens';
import { useTabIndex } from './InertView';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  /** Enables pull-to-refresh. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The padded, scrolling body of a screen that is neither a list nor a form. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const tabIndex = useTabIndex();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    // tabIndex lets a hardware keyboard scroll content that has no controls.
    <ScrollView
      tabIndex={tabIndex}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: GUTTER, paddingTop: spacing.sm },
});
