import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import type { ScaledTrace } from '@services/tuning/TraceScale';
import { COLORS, SPACING } from '@utils/Theme';

import AppText from '../AppText';

const GRID_LEVELS_DB = [20, 40, 60, 80, 100, 120].map(level => -level);
const LABEL_HEIGHT = 14;

interface DecibelGridProps {
  trace: DerivedValue<ScaledTrace>;
  height: number;
}

function GridLine({
  trace,
  height,
  levelDb,
}: DecibelGridProps & { levelDb: number }) {
  const position = useAnimatedStyle(() => {
    const { floorDb, spanDb } = trace.get();
    const top = Math.round(height * (1 - (levelDb - floorDb) / spanDb));
    return {
      opacity: top >= 0 && top <= height - LABEL_HEIGHT ? 1 : 0,
      transform: [{ translateY: top }],
    };
  });
  return (
    <Animated.View style={[styles.line, position]}>
      <AppText
        variant="axis"
        tone="quiet"
        allowFontScaling={false}
        style={styles.label}
      >
        −{-levelDb} dB
      </AppText>
    </Animated.View>
  );
}

export default function DecibelGrid(props: DecibelGridProps) {
  return GRID_LEVELS_DB.map(levelDb => (
    <GridLine key={levelDb} levelDb={levelDb} {...props} />
  ));
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    width: '100%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.LINE.GRID,
  },
  label: {
    alignSelf: 'flex-start',
    paddingRight: SPACING.XS,
    backgroundColor: COLORS.SURFACE.CARD,
  },
});
