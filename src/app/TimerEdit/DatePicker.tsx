import {
  addDays,
  addWeeks,
  differenceInCalendarDays,
  eachDayOfInterval,
  format,
  isSameDay,
  parseISO,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import AppText from '@components/AppText';
import IconButton from '@components/IconButton';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import { getCurrentDate } from '@services/timers/TimerForm';

import DayChips from './DayChips';
import type { TimerFormProps } from './useTimerForm';

/** Shows seven days a page, starting today on the timer's clock. */
export default function DatePicker({ control }: TimerFormProps) {
  const { field, fieldState } = useController({ control, name: 'onceDate' });
  const clock = useWatch({ control, name: 'clock' });
  const today = parseISO(getCurrentDate(clock));
  const selectedDay = parseISO(field.value);
  const daysAhead = Math.max(0, differenceInCalendarDays(selectedDay, today));
  const [pageIndex, setPageIndex] = useState(
    Math.floor(daysAhead / daysInWeek),
  );
  const start = addWeeks(today, pageIndex);
  const end = addDays(start, daysInWeek - 1);

  return (
    <>
      <Row>
        <IconButton
          icon="back"
          label="Previous week"
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <AppText variant="heading" isCentered style={layout.fill}>
          {format(start, 'd MMM')} – {format(end, 'd MMM')}
          {clock === 'utc' && ' UTC'}
        </AppText>
        <IconButton
          icon="forward"
          label="Next week"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </Row>
      <DayChips
        role="radio"
        options={eachDayOfInterval({ start, end }).map(day => ({
          name: format(day, 'EEEE d MMMM'),
          text: format(day, 'd'),
          caption: isSameDay(day, today) ? 'Today' : format(day, 'EEE'),
          isSelected: isSameDay(day, selectedDay),
          onPress: () => field.onChange(format(day, 'yyyy-MM-dd')),
        }))}
        errorMessage={fieldState.error?.message}
      />
    </>
  );
}
