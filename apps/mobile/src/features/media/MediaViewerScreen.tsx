import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column } from '../../components/Layout';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { fixedColors } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/theme';
import { PhotoGallery } from './PhotoGallery';
import { VideoPlayer } from './VideoPlayer';

/** Shows photos or a video on black, in both themes. */
export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>) {
  const { media, index } = route.params;
  const { goBack } = useNavigator();
  const isFocused = useIsFocused();
  const video = media.find(({ kind }) => kind === 'video');
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <View
        accessibilityIgnoresInvertColors
        collapsable={false}
        onAccessibilityEscape={goBack}
        style={styles.page}
      >
        {video ? (
          <SafeAreaView style={StyleSheet.absoluteFill}>
            <ScreenHeader leading={<BackButton kind="close" />} />
            <Column flex={1}>
              <VideoPlayer media={video} />
            </Column>
          </SafeAreaView>
        ) : (
          <PhotoGallery photos={media} initialIndex={index} />
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: fixedColors.black } });
