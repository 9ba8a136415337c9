import { StyleSheet, View } from 'react-native';

import { BLACK_HZ, WHITE_HZ } from '@utils/FaxFormat';
import { COLORS } from '@utils/Theme';

import { useLayoutSize } from '../hooks/useLayoutSize';
import AxisLabels from './AxisLabels';
import TracePlot from './TracePlot';

const MARKER_LABELS = [
  { frequencyHz: BLACK_HZ, text: `BLACK ${BLACK_HZ}` },
  { frequencyHz: WHITE_HZ, text: `WHITE ${WHITE_HZ}` },
];
const TICK_LABELS = [500, 1000, 1500, 2000, 2500].map(frequencyHz => ({
  frequencyHz,
  text: String(frequencyHz),
}));

interface SpectrumTraceProps {
  height: number;
  showsPeakHold?: boolean;
}

export default function SpectrumTrace({
  height,
  showsPeakHold,
}: SpectrumTraceProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View aria-hidden>
      <AxisLabels labels={MARKER_LABELS} />
      <View onLayout={handleLayout} style={[styles.plot, { height }]}>
        {size && <TracePlot size={size} showsPeakHold={showsPeakHold} />}
      </View>
      <AxisLabels labels={TICK_LABELS} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: COLORS.LINE.SUBTLE,
  },
});
