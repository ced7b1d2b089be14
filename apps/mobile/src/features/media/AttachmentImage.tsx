import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../services/services';
import { createStyles } from '../../theme/theme';
import type { Attachment } from './attachment';
import { MediaImage } from './MediaImage';

interface AttachmentImageProps {
  attachment: Attachment;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** An attachment's photo or poster, from the local copy if there is one. */
export function AttachmentImage({ attachment, style }: AttachmentImageProps) {
  const styles = useStyles();
  const { files } = useServices();
  const [localUri, setLocalUri] = useState<string | null>(null);
  const fileName = attachment.kind === 'video' ? attachment.poster?.fileName : attachment.fileName;

  useEffect(() => {
    if (fileName !== undefined) void files.getFileUri(fileName).then(setLocalUri);
  }, [files, fileName]);

  if (fileName === undefined && attachment.media) {
    return <MediaImage media={attachment.media} size="medium" style={style} />;
  }
  return (
    <View accessibilityIgnoresInvertColors style={[styles.frame, style]}>
      {localUri !== null && (
        <Image
          source={localUri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
}));
