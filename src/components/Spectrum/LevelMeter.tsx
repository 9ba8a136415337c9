import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { SILENT_FRAME } from '@services/tuning/TuningService';
import { formatSigned } from '@utils/Text';
import { TONES, type Tone } from '@utils/Theme';

import AppText from '../AppText';
import { useServices } from '../hooks/useServices';
import { useStoreValue } from '../hooks/useStore';
import Row from '../Row';
import { FRAME_TRANSITION } from './useAnimatedTrace';
import { useSpectrumFrames } from './useSpectrumFrames';

/** The level at which each segment lights. */
const SEGMENT_LEVELS_DBFS = [
  -74, -67, -60, -53, -46, -39, -32, -25, -18, -11, -4,
];
const WARNINGS = { tooQuiet: 'Too quiet', good: null, tooLoud: 'Too loud' };

interface SegmentProps {
  levelDbfs: SharedValue<number>;
  thresholdDbfs: number;
  tone: Tone;
}

function Segment({ levelDbfs, thresholdDbfs, tone }: SegmentProps) {
  const brightness = useAnimatedStyle(() => ({
    opacity: levelDbfs.get() >= thresholdDbfs ? 1 : 0.15,
  }));
  return (
    <Animated.View
      style={[styles.segment, { backgroundColor: TONES[tone] }, brightness]}
    />
  );
}

function LevelReadout() {
  const { tuning } = useServices();
  const levelDbfs = useStoreValue(tuning, state => state.levelDbfs);
  return levelDbfs === null ? 'Level' : `${formatSigned(levelDbfs)} dB`;
}

export default function LevelMeter() {
  const { tuning } = useServices();
  const warning = useStoreValue(tuning, state => WARNINGS[state.levelStatus]);
  const levelDbfs = useSharedValue(SILENT_FRAME.levelDbfs);
  useSpectrumFrames(frame =>
    levelDbfs.set(withTiming(frame.levelDbfs, FRAME_TRANSITION)),
  );

  return (
    <View
      accessible
      aria-label={`Input level: ${warning ?? 'good'}`}
      style={styles.meter}
    >
      <Row gap={2}>
        {SEGMENT_LEVELS_DBFS.map(thresholdDbfs => (
          <Segment
            key={thresholdDbfs}
            levelDbfs={levelDbfs}
            thresholdDbfs={thresholdDbfs}
            tone={warning ? 'caution' : 'accent'}
          />
        ))}
      </Row>
      <AppText variant="axis" tone={warning ? 'caution' : 'quiet'} isCompact>
        {warning ?? <LevelReadout />}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'flex-end', gap: 2 },
  segment: { width: 4, height: 14, borderRadius: 2 },
});
