import { useTranslation } from 'react-i18next';

import { describeError, isAccessError, isNetworkError } from '../api/errors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNavigator } from '../navigation/useNavigator';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Row } from './Layout';
import { Text } from './Text';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  isRetrying?: boolean;
}

function AnnouncedState(props: EmptyStateProps) {
  useAnnouncement(props.title);
  return <EmptyState {...props} />;
}

/** Explains why there is nothing to show: offline, unavailable or failed. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const retryAction = { label: t('common.retry'), onPress: onRetry, isLoading: isRetrying };

  if (isAccessError(error)) {
    return (
      <AnnouncedState
        icon="eye-off-outline"
        title={t('common.unavailable.title')}
        description={t('common.unavailable.description')}
        action={{ label: t('common.unavailable.action'), onPress: goBack }}
      />
    );
  }
  if (isNetworkError(error)) {
    return (
      <AnnouncedState
        icon="cloud-off-outline"
        title={t('common.offline.title')}
        description={t('common.offline.description')}
        action={retryAction}
      />
    );
  }
  return (
    <AnnouncedState
      icon="alert-circle-outline"
      iconColor="danger"
      title={t('common.loadFailed')}
      description={describeError(error)}
      action={retryAction}
    />
  );
}

/** A one-line failure beside content that stays visible. */
export function InlineError({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <Row role="alert" justify="center" paddingHorizontal="lg">
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
      <Button label={t('common.retry')} variant="text" size="pill" onPress={onRetry} />
    </Row>
  );
}
