import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { useTabIndex } from '../../components/InertView';
import { Row } from '../../components/Layout';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { fixedColors } from '../../theme/colors';
import { GUTTER, radius, sizes, spacing } from '../../theme/tokens';

const MAX_CAPTION_HEIGHT_RATIO = 0.25;

interface GalleryControlsProps {
  pageIndex: number;
  pageCount: number;
  caption?: string;
  isZoomed: boolean;
  onToggleZoom: () => void;
  onShowPage: (pageIndex: number) => void;
}

/** The bars over the gallery. Each of its gestures has a button here. */
export function GalleryControls({
  pageIndex,
  pageCount,
  caption,
  isZoomed,
  onToggleZoom,
  onShowPage,
}: GalleryControlsProps) {
  const { t } = useTranslation();
  const tabIndex = useTabIndex();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const position = t('media.viewer.position', { position: pageIndex + 1, total: pageCount });
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.bar, sideInsets, { paddingTop: insets.top }]}>
        <ScreenHeader
          title={pageCount > 1 ? position : undefined}
          leading={<BackButton kind="close" />}
          trailing={
            <IconButton
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={t(isZoomed ? 'media.viewer.zoomOut' : 'media.viewer.zoomIn')}
              onPress={onToggleZoom}
            />
          }
        />
      </View>
      <View style={[styles.bar, sideInsets, { paddingBottom: insets.bottom }]}>
        {caption && !isZoomed ? (
          <ScrollView
            key={pageIndex}
            tabIndex={tabIndex}
            alwaysBounceVertical={false}
            style={[styles.captionArea, { maxHeight: height * MAX_CAPTION_HEIGHT_RATIO }]}
          >
            <Text variant="content" isCentered style={styles.caption}>
              {caption}
            </Text>
          </ScrollView>
        ) : null}
        {pageCount > 1 && (
          <Row justify="center" gap="md" paddingVertical="xs">
            <IconButton
              icon="chevron-left"
              label={t('media.viewer.previous')}
              isDisabled={pageIndex === 0}
              onPress={() => onShowPage(pageIndex - 1)}
            />
            <Row gap="sm">
              {Array.from({ length: pageCount }, (_, index) => (
                <View key={index} style={[styles.dot, index !== pageIndex && styles.inactive]} />
              ))}
            </Row>
            <IconButton
              icon="chevron-right"
              label={t('media.viewer.next')}
              isDisabled={pageIndex === pageCount - 1}
              onPress={() => onShowPage(pageIndex + 1)}
            />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  bar: { backgroundColor: fixedColors.backdrop },
  captionArea: { width: '100%', maxWidth: sizes.contentColumn, alignSelf: 'center' },
  caption: { paddingHorizontal: GUTTER, paddingVertical: spacing.md },
  dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: fixedColors.onImage },
  inactive: { opacity: 0.35 },
});
