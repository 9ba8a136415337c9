import { useController } from 'react-hook-form';

import Card from '@components/Card';
import SegmentedControl from '@components/SegmentedControl';

import DatePicker from './DatePicker';
import type { TimerFormProps } from './useTimerForm';
import WeekdayPicker from './WeekdayPicker';

const REPEAT_OPTIONS = [
  { value: false, label: 'Repeat' },
  { value: true, label: 'Once' },
];

export default function RepeatCard({ control }: TimerFormProps) {
  const { field: isOnce } = useController({ control, name: 'isOnce' });
  return (
    <Card>
      <SegmentedControl
        label="Repeat or once"
        options={REPEAT_OPTIONS}
        value={isOnce.value}
        onChange={isOnce.onChange}
      />
      {isOnce.value ? (
        <DatePicker control={control} />
      ) : (
        <WeekdayPicker control={control} />
      )}
    </Card>
  );
}
