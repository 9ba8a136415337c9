import { useId, useRef } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type { Size } from '@picture/Rotation';
import { SILENT_FRAME } from '@services/tuning/TuningService';
import { TRACE_MIN_HZ } from '@spectrum/TraceFormat';
import { BLACK_HZ, WHITE_HZ } from '@utils/FaxFormat';
import { COLORS, TONES } from '@utils/Theme';

import { layout } from '../Layout';
import DecibelGrid from './DecibelGrid';
import { getAxisPosition } from './FrequencyAxis';
import { createTracePath, PATH_UNITS_PER_POINT } from './TracePath';
import { useAnimatedTrace } from './useAnimatedTrace';
import { useSpectrumFrames } from './useSpectrumFrames';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A share of the plot's height: about 1 dB a second. */
const PEAK_DECAY_PER_FRAME = 0.002;

function PeakHoldPath({ size }: { size: Size }) {
  const heldHeights = useRef(SILENT_FRAME.trace.heights);
  const shownHeights = useSharedValue(SILENT_FRAME.trace.heights);
  useSpectrumFrames(({ trace }) => {
    heldHeights.current = heldHeights.current.map((height, index) =>
      Math.max(height - PEAK_DECAY_PER_FRAME, trace.heights[index]),
    );
    shownHeights.set(heldHeights.current);
  });
  const animatedProps = useAnimatedProps(() => ({
    d: createTracePath(shownHeights.get(), size),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={COLORS.LINE.STRONG}
      strokeWidth={PATH_UNITS_PER_POINT}
      strokeLinejoin="round"
    />
  );
}

interface TracePlotProps {
  size: Size;
  showsPeakHold?: boolean;
}

export default function TracePlot({ size, showsPeakHold }: TracePlotProps) {
  const fillId = useId();
  const trace = useAnimatedTrace();
  const animatedProps = useAnimatedProps(() => ({
    d: createTracePath(trace.get().heights, size),
  }));

  return (
    <>
      <Svg
        width={size.width}
        height={size.height}
        viewBox={`0 0 ${size.width * PATH_UNITS_PER_POINT} ${size.height * PATH_UNITS_PER_POINT}`}
        style={layout.overlay}
      >
        <Defs>
          <LinearGradient id={fillId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={TONES.accent} stopOpacity={0.55} />
            <Stop offset={1} stopColor={TONES.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Rect
          x={getAxisPosition(BLACK_HZ)}
          width={getAxisPosition(TRACE_MIN_HZ + WHITE_HZ - BLACK_HZ)}
          height="100%"
          fill={COLORS.SURFACE.BAND}
        />
        {[BLACK_HZ, WHITE_HZ].map(frequencyHz => (
          <Line
            key={frequencyHz}
            x1={getAxisPosition(frequencyHz)}
            x2={getAxisPosition(frequencyHz)}
            y2="100%"
            stroke={TONES.quiet}
            strokeWidth={PATH_UNITS_PER_POINT}
            strokeDasharray={3 * PATH_UNITS_PER_POINT}
          />
        ))}
        {showsPeakHold && <PeakHoldPath size={size} />}
        <AnimatedPath
          animatedProps={animatedProps}
          fill={`url(#${fillId})`}
          stroke={TONES.accent}
          strokeWidth={1.6 * PATH_UNITS_PER_POINT}
          strokeLinejoin="round"
        />
      </Svg>
      <DecibelGrid trace={trace} height={size.height} />
    </>
  );
}
