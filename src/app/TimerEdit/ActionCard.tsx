import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Card from '@components/Card';
import { layout } from '@components/Layout';
import Touchable from '@components/Touchable';
import { MAX_MINUTES_RANGE } from '@services/timers/TimerRecord';
import { COLORS, RADIUS, SPACING, TONES } from '@utils/Theme';

import MinuteStepper from './MinuteStepper';
import type { TimerFormProps } from './useTimerForm';

const ACTION_OPTIONS = [
  { value: 'notify', label: 'Notify only' },
  { value: 'notifyAuto', label: 'Notify and open in Auto mode' },
] as const;

export default function ActionCard({ control }: TimerFormProps) {
  const { field: action } = useController({ control, name: 'action' });
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Action">
        {ACTION_OPTIONS.map(({ value, label }) => {
          const isSelected = value === action.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => action.onChange(value)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]} />
              <AppText style={layout.shrink}>{label}</AppText>
            </Touchable>
          );
        })}
      </View>
      {action.value === 'notifyAuto' && (
        <MinuteStepper
          control={control}
          name="maxMinutes"
          label="Max duration"
          suffix="of reception"
          range={MAX_MINUTES_RANGE}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.S },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.M },
  ring: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.PILL,
    borderWidth: 2,
    borderColor: COLORS.LINE.STRONG,
  },
  selectedRing: { borderWidth: 7, borderColor: TONES.accent },
});
