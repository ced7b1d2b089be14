import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AttachmentImage } from './AttachmentImage';
import { UploadFailure } from './UploadFailure';
import { UploadProgress } from './UploadProgress';
import { type ImageUploadOptions, type UploadedImage, useImageUpload } from './useImageUpload';
import { useMediaSource } from './useMediaSource';

const AVATAR_SIZE = 104;

interface ImageFieldProps extends ImageUploadOptions {
  label: string;
  value: UploadedImage | null;
}

/** One optional avatar or banner, which is uploaded as soon as it is picked. */
export function ImageField({ label, value, ...options }: ImageFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useMediaSource(value?.url);
  const { picker, attachment, percentage, retryUpload, removeImage } = useImageUpload(options);
  const isAvatar = options.shape === 'avatar';
  const hasImage = value !== null || attachment !== undefined;

  const control = (
    <Column gap="sm">
      <Column align="center">
        <View style={isAvatar ? styles.avatar : styles.banner}>
          <View
            style={[
              styles.frame,
              isAvatar && styles.round,
              !hasImage && styles.empty,
              attachment?.failure && styles.failed,
            ]}
          >
            <Touchable
              aria-label={t(hasImage ? 'media.field.change' : 'media.field.add', { name: label })}
              onPress={picker.isPreparing ? undefined : picker.openPicker}
              style={styles.button}
            >
              {!hasImage && <Icon name="camera-plus-outline" size={30} color="accent" />}
              {value && (
                <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
              )}
              {attachment && (
                <AttachmentImage attachment={attachment} style={StyleSheet.absoluteFill} />
              )}
            </Touchable>
            {percentage !== null && <UploadProgress percentage={percentage} />}
          </View>
          {hasImage && (
            <View style={[styles.editMark, !isAvatar && styles.bannerEditMark]}>
              <Icon name="camera" size={16} color="onAccent" />
            </View>
          )}
        </View>
        {hasImage && !attachment?.failure && (
          <Button
            size="pill"
            variant="text"
            label={t('common.remove')}
            accessibilityLabel={t('media.field.remove', { name: label })}
            onPress={removeImage}
          />
        )}
        {isAvatar && !hasImage && (
          <Column justify="center" style={styles.caption}>
            <Text variant="caption" color="textTertiary" isCentered>
              {label} · {t('common.optional')}
            </Text>
          </Column>
        )}
      </Column>
      {attachment?.failure && (
        <UploadFailure
          name={t('media.photo')}
          failure={attachment.failure}
          onRetry={retryUpload}
          onRemove={removeImage}
        />
      )}
      {picker.pickerSheet}
    </Column>
  );

  if (isAvatar) return control;
  return (
    <Field label={label} isOptional>
      {control}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  banner: { width: '100%', aspectRatio: 2.4 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: radius.full },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  failed: { borderWidth: 2, borderColor: colors.danger },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  editMark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 6,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  bannerEditMark: { margin: spacing.sm },
  caption: { minHeight: sizes.touchTarget },
}));
