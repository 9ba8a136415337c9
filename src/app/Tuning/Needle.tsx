import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import AppText from '@components/AppText';
import { useLayoutSize } from '@components/hooks/useLayoutSize';
import Row from '@components/Row';
import { useSpectrumFrames } from '@components/Spectrum/useSpectrumFrames';
import { ON_FREQUENCY_HZ } from '@services/tuning/TuningService';
import { clamp } from '@utils/Numbers';
import { formatSigned } from '@utils/Text';
import { COLORS, TONES, type Tone } from '@utils/Theme';

const RANGE_HZ = 200;
const TICK_COUNT = 21;

interface NeedleProps {
  tone: Tone;
}

/** Shows the offset; hidden while the offset is unknown. */
export default function Needle({ tone }: NeedleProps) {
  const [size, handleLayout] = useLayoutSize();
  const halfWidth = (size?.width ?? 0) / 2;
  const deflection = useSharedValue(0);
  useSpectrumFrames(({ offsetHz }) => {
    if (offsetHz !== null) {
      deflection.set(withTiming(clamp(offsetHz / RANGE_HZ, -1, 1)));
    }
  });
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: deflection.get() * halfWidth }],
  }));

  return (
    <View aria-hidden>
      <View onLayout={handleLayout} style={styles.scale}>
        <View style={styles.target} />
        <Row isSpread gap={0} style={styles.ticks}>
          {Array.from({ length: TICK_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.tick, index % 5 === 0 && styles.majorTick]}
            />
          ))}
        </Row>
        {tone !== 'quiet' && (
          <Animated.View
            style={[styles.needle, { backgroundColor: TONES[tone] }, position]}
          />
        )}
      </View>
      <Row isSpread>
        {[-RANGE_HZ, 0, RANGE_HZ].map(offsetHz => (
          <AppText key={offsetHz} variant="axis" tone="quiet" isCompact>
            {formatSigned(offsetHz)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    height: 38,
    marginHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticks: { width: '100%' },
  tick: { width: 1.5, height: 12, backgroundColor: COLORS.LINE.STRONG },
  majorTick: { height: 22 },
  target: {
    position: 'absolute',
    width: `${(100 * ON_FREQUENCY_HZ) / RANGE_HZ}%`,
    height: 26,
    borderRadius: 5,
    backgroundColor: `${TONES.accent}55`,
  },
  needle: { position: 'absolute', width: 4, height: 36, borderRadius: 2 },
});
