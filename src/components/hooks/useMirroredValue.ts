import { useState } from 'react';
import {
  useAnimatedReaction,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Follows a shared value in React state, for text and controls. */
export function useMirroredValue(
  source: DerivedValue<number>,
  initial: number,
) {
  const [value, setValue] = useState(initial);
  useAnimatedReaction(
    () => source.get(),
    current => scheduleOnRN(setValue, current),
  );
  return value;
}
