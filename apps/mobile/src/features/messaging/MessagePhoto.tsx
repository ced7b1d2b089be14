import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Media } from '../../api/generated';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { radius } from '../../theme/tokens';
import { AttachmentImage } from '../media/AttachmentImage';
import { MediaImage } from '../media/MediaImage';
import type { MessageItem } from './messageItems';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

function getShape({ width, height }: Pick<Media, 'width' | 'height'>) {
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
  return { aspectRatio, borderRadius: radius.bubble };
}

interface MessagePhotoProps {
  message: MessageItem;
  onLongPress: () => void;
}

/** The photo of a stored or a queued message. Renders nothing for a message without one. */
export function MessagePhoto({ message: { media, attachment }, onLongPress }: MessagePhotoProps) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  if (attachment) {
    return (
      <AttachmentImage
        key={attachment.id}
        attachment={attachment}
        style={[styles.frame, getShape(attachment)]}
      />
    );
  }
  if (!media) return null;
  return (
    <Touchable
      aria-label={t('messaging.openPhoto')}
      onPress={() => openScreen('MediaViewer', { media: [media], index: 0 })}
      onLongPress={onLongPress}
      style={styles.frame}
    >
      <MediaImage media={media} size="medium" style={getShape(media)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ frame: { width: 248, maxWidth: '100%' } });
