import { parseISO } from 'date-fns';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Card from '@components/Card';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import SegmentedControl from '@components/SegmentedControl';
import TextField from '@components/TextField';
import {
  findNextOccurrence,
  getBroadcastTime,
} from '@services/timers/Occurrences';
import {
  convertToSettings,
  typedTimeSchema,
  type TimerFormValues,
} from '@services/timers/TimerForm';
import { formatOtherClockTime } from '@services/timers/TimerLabels';

import type { TimerFormProps } from './useTimerForm';

const CLOCK_OPTIONS = [
  { value: 'local', label: 'Local' },
  { value: 'utc', label: 'UTC' },
] as const;

function describeOtherClock(values: TimerFormValues): string {
  const { data: timeOfDay } = typedTimeSchema.safeParse(values.timeOfDay);
  if (!timeOfDay) {
    return 'Schedules list UTC';
  }
  const settings = convertToSettings({ ...values, timeOfDay });
  const broadcastAt =
    findNextOccurrence(settings, new Date())?.broadcastAt ??
    getBroadcastTime(settings, parseISO(values.onceDate));
  return `${timeOfDay} = ${formatOtherClockTime(broadcastAt, values.clock)}`;
}

export default function TimeCard({ control }: TimerFormProps) {
  const { field: clock } = useController({ control, name: 'clock' });
  const otherClockText = useWatch({ control, compute: describeOtherClock });

  return (
    <Card>
      <TextField
        control={control}
        name="timeOfDay"
        label="Broadcast time"
        placeholder="HH:MM"
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        style={styles.time}
      />
      <Row>
        <View style={layout.fill}>
          <SegmentedControl
            label="Clock"
            options={CLOCK_OPTIONS}
            value={clock.value}
            onChange={clock.onChange}
          />
        </View>
        <AppText tone="quiet" isCentered style={layout.fill}>
          {otherClockText}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: {
    minHeight: 56,
    fontSize: 26,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});
