import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { DisplayFrame } from '@services/tuning/TuningService';

import { useServices } from '../hooks/useServices';

/** Calls `onFrame` while the screen is focused, without a React render. */
export function useSpectrumFrames(onFrame: (frame: DisplayFrame) => void) {
  const { tuning } = useServices();
  const isFocused = useIsFocused();
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (isFocused) {
      return tuning.frames.subscribe(frame => handleFrame(frame));
    }
  }, [tuning, isFocused]);
}
