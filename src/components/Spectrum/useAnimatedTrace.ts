import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { ScaledTrace } from '@services/tuning/TraceScale';
import { SILENT_FRAME } from '@services/tuning/TuningService';
import { FRAME_RATE_HZ } from '@spectrum/TraceFormat';

import { useSpectrumFrames } from './useSpectrumFrames';

/** Longer than a frame, so that motion continues when the next frame is late. */
export const FRAME_TRANSITION = {
  duration: 1400 / FRAME_RATE_HZ,
  easing: Easing.linear,
};

function mixTraces(from: ScaledTrace, to: ScaledTrace, progress: number) {
  'worklet';
  const mix = (start: number, end: number) => start + (end - start) * progress;
  return {
    heights: from.heights.map((height, index) =>
      mix(height, to.heights[index]),
    ),
    floorDb: mix(from.floorDb, to.floorDb),
    spanDb: mix(from.spanDb, to.spanDb),
  };
}

/** Returns the live trace, interpolated between frames on the UI thread. */
export function useAnimatedTrace() {
  const transition = useSharedValue({
    from: SILENT_FRAME.trace,
    to: SILENT_FRAME.trace,
  });
  const progress = useSharedValue(1);
  const trace = useDerivedValue(() =>
    mixTraces(transition.get().from, transition.get().to, progress.get()),
  );

  function startTransition(to: ScaledTrace) {
    'worklet';
    transition.set({ from: trace.get(), to });
    progress.set(0);
    progress.set(withTiming(1, FRAME_TRANSITION));
  }
  useSpectrumFrames(frame => scheduleOnUI(startTransition, frame.trace));

  return trace;
}
