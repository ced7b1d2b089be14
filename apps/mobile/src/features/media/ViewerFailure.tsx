import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaKind } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';

const FAILURE_ICONS = { image: 'image-off-outline', video: 'video-off-outline' } as const;

export function ViewerFailure({ kind, onRetry }: { kind: MediaKind; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <EmptyState
        icon={FAILURE_ICONS[kind]}
        title={t(`media.viewer.failure.${kind}`)}
        description={t('media.viewer.failure.description')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center', pointerEvents: 'box-none' },
});
