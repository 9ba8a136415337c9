import { useController } from 'react-hook-form';

import { WEEKDAYS } from '@services/timers/TimerLabels';

import DayChips from './DayChips';
import type { TimerFormProps } from './useTimerForm';

/** Keeps `days` sorted, so that undoing a change leaves the form clean. */
function toggleDay(days: number[], day: number): number[] {
  return days.includes(day)
    ? days.filter(otherDay => otherDay !== day)
    : [...days, day].sort();
}

export default function WeekdayPicker({ control }: TimerFormProps) {
  const { field, fieldState } = useController({ control, name: 'days' });
  return (
    <DayChips
      role="checkbox"
      options={WEEKDAYS.map(({ day, name, shortName }) => ({
        name,
        text: shortName,
        isSelected: field.value.includes(day),
        onPress: () => field.onChange(toggleDay(field.value, day)),
      }))}
      errorMessage={fieldState.error?.message}
    />
  );
}
