import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import IconButton from '@components/IconButton';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import { COLORS, RADIUS } from '@utils/Theme';

import type { TimerFormProps } from './useTimerForm';

interface MinuteStepperProps extends TimerFormProps {
  name: 'leadMinutes' | 'maxMinutes';
  label: string;
  /** Follows the value, as in "5 min before". */
  suffix: string;
  range: { min: number; max: number };
}

export default function MinuteStepper({
  control,
  name,
  label,
  suffix,
  range,
}: MinuteStepperProps) {
  const { field } = useController({ control, name });
  return (
    <Row>
      <View accessible aria-live="polite" style={layout.fill}>
        <AppText variant="caption" tone="quiet">
          {label}
        </AppText>
        <AppText variant="heading">
          {field.value} min {suffix}
        </AppText>
      </View>
      <View style={styles.step}>
        <IconButton
          icon="remove"
          label={`${label} −1 min`}
          disabled={field.value <= range.min}
          onPress={() => field.onChange(field.value - 1)}
        />
      </View>
      <View style={styles.step}>
        <IconButton
          icon="add"
          label={`${label} +1 min`}
          disabled={field.value >= range.max}
          onPress={() => field.onChange(field.value + 1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { borderRadius: RADIUS.PILL, backgroundColor: COLORS.SURFACE.RAISED },
});
