import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TONES } from '@utils/Theme';

import Gradient from '../Gradient';
import type { Viewport } from './useViewport';

interface ScanLineProps {
  lineCount: number;
  placement: Viewport['placement'];
}

/** Marks where the next line of an arriving chart will appear. */
export default function ScanLine({ lineCount, placement }: ScanLineProps) {
  const position = useAnimatedStyle(() => {
    const { y, scale } = placement.get();
    return { transform: [{ translateY: y + lineCount * scale }] };
  });
  return (
    <Animated.View style={[styles.line, position]}>
      <Gradient color={TONES.accent} topOpacity={0.3} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: 18,
    borderTopWidth: 2,
    borderTopColor: TONES.accent,
    pointerEvents: 'none',
  },
});
