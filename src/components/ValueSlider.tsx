import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { clamp } from '@utils/Numbers';
import { COLORS, MIN_TARGET_SIZE, RADIUS, TONES } from '@utils/Theme';

import { useLayoutSize } from './hooks/useLayoutSize';
import { SIDEWAYS_DRAG_OFFSETS } from './Gestures';

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueSliderProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Called after the last `onChange` of a drag, tap or screen reader step. */
  onCommit?: (value: number) => void;
}

export default function ValueSlider({
  label,
  value,
  min = 0,
  max,
  step = 1,
  onChange,
  onCommit,
}: ValueSliderProps) {
  const [size, handleLayout] = useLayoutSize();

  function getValueAt(x: number): number {
    if (!size) {
      return value;
    }
    const share = clamp((x - THUMB_SIZE / 2) / (size.width - THUMB_SIZE), 0, 1);
    return min + Math.round((share * (max - min)) / step) * step;
  }

  function commitValue(newValue: number) {
    onChange(newValue);
    onCommit?.(newValue);
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: SIDEWAYS_DRAG_OFFSETS,
      disableReanimated: true,
      onUpdate: event => onChange(getValueAt(event.x)),
      onDeactivate: event => commitValue(getValueAt(event.x)),
    }),
    useTapGesture({
      disableReanimated: true,
      onActivate: event => commitValue(getValueAt(event.x)),
    }),
  );

  const position = `${(100 * (value - min)) / (max - min)}%` as const;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={String(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          commitValue(
            clamp(
              value + (actionName === 'increment' ? step : -step),
              min,
              max,
            ),
          )
        }
        onLayout={handleLayout}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: position }]} />
          <View style={[styles.thumb, { left: position }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.PILL,
    backgroundColor: COLORS.LINE.STRONG,
  },
  fill: {
    height: '100%',
    borderRadius: RADIUS.PILL,
    backgroundColor: TONES.accent,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.PILL,
    backgroundColor: TONES.primary,
  },
});
