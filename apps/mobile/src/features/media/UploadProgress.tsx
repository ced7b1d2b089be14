import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { fixedColors } from '../../theme/colors';

const RING_SIZE = 40;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 17, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A progress ring on a scrim that covers its parent. */
export function UploadProgress({ percentage }: { percentage: number }) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('media.upload.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.ring}
      >
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} stroke={fixedColors.onImage} strokeOpacity={0.3} />
          <Circle
            {...RING}
            stroke={fixedColors.onImage}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.backdrop,
    pointerEvents: 'none',
  },
  ring: { transform: [{ rotate: '-90deg' }] },
});
