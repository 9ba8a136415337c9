import Slider, { type SliderProps } from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, MIN_TARGET_SIZE, TONES } from '@utils/Theme';

interface ValueSliderProps extends Pick<
  SliderProps,
  | 'minimumValue'
  | 'maximumValue'
  | 'step'
  | 'onValueChange'
  | 'onSlidingComplete'
> {
  label: string;
  value: number;
}

export default function ValueSlider({
  label,
  value,
  step = 1,
  onSlidingComplete,
  ...props
}: ValueSliderProps) {
  // Writing `value` back during a drag makes the native thumb stutter.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  return (
    <Slider
      aria-label={label}
      value={dragStartValue ?? value}
      step={step}
      tapToSeek
      minimumTrackTintColor={TONES.accent}
      maximumTrackTintColor={COLORS.LINE.STRONG}
      thumbTintColor={TONES.primary}
      onSlidingStart={() => setDragStartValue(value)}
      onSlidingComplete={finalValue => {
        setDragStartValue(null);
        onSlidingComplete?.(finalValue);
      }}
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TARGET_SIZE },
});
