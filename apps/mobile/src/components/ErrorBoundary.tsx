import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '../theme/theme';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

/** Replaces a tree that failed to render with a screen from which the user can mount it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="danger"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Column>
  );
}
