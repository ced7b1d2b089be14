import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Media } from '../../api/generated';
import { useServices } from '../../services/services';
import type { VideoRequest } from '../../services/videoSource';
import { fixedColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { describeMedia } from './mediaText';
import { useMediaSource } from './useMediaSource';
import { ViewerFailure } from './ViewerFailure';

/** Plays a video with the system's controls. */
export function VideoPlayer({ media }: { media: Media }) {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <PlaybackAttempt
      key={attemptCount}
      media={media}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

type PlaybackStatus = 'loading' | 'ready' | 'failed';

/** Shows the poster until the video is ready. */
function PlaybackAttempt({ media, onRetry }: { media: Media; onRetry: () => void }) {
  const { t } = useTranslation();
  const { videoSource } = useServices();
  const request = useMediaSource(media.url);
  const posterSource = useMediaSource(media.mediumUrl);
  const [source, setSource] = useState<VideoRequest>();
  const [status, setStatus] = useState<PlaybackStatus>('loading');

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    videoSource.resolveSource(request, controller.signal).then(setSource, () => {
      if (!controller.signal.aborted) setStatus('failed');
    });
    return () => controller.abort();
  }, [request, videoSource]);

  if (status === 'failed') return <ViewerFailure kind="video" onRetry={onRetry} />;
  return (
    <View role="group" aria-label={describeMedia(t, media, 0, 1)} style={StyleSheet.absoluteFill}>
      {source && <VideoSurface source={source} onStatusChange={setStatus} />}
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.poster]}>
          <Image
            source={posterSource}
            contentFit="contain"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.spinnerDisc}>
            <ActivityIndicator aria-label={t('common.loading')} color={fixedColors.onImage} />
          </View>
        </View>
      )}
    </View>
  );
}

interface VideoSurfaceProps {
  source: VideoRequest;
  onStatusChange: (status: PlaybackStatus) => void;
}

function VideoSurface({ source, onStatusChange }: VideoSurfaceProps) {
  const player = useVideoPlayer(source);
  const isFocused = useIsFocused();

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') onStatusChange('ready');
      if (status === 'error') onStatusChange('failed');
    });
    return () => subscription.remove();
  }, [player, onStatusChange]);

  // A link or a notification can open another screen above the viewer.
  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [player, isFocused]);

  return (
    <VideoView
      player={player}
      nativeControls
      onFirstFrameRender={() => onStatusChange('ready')}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  poster: { alignItems: 'center', justifyContent: 'center', backgroundColor: fixedColors.black },
  spinnerDisc: {
    padding: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: fixedColors.backdrop,
  },
});
