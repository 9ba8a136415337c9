import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';

import type { TimerSettings } from '@appTypes/Timer';
import {
  convertToFormValues,
  timerFormSchema,
  type TimerFormValues,
} from '@services/timers/TimerForm';

export interface TimerFormProps {
  control: Control<TimerFormValues, unknown, TimerSettings>;
}

export function useTimerForm(settings: TimerSettings) {
  const form = useForm({
    defaultValues: convertToFormValues(settings),
    resolver: zodResolver(timerFormSchema),
  });
  const { trigger, watch } = form;
  const { isSubmitted } = form.formState;

  // Revalidates every field: a change of date or lead time can fix the time's error.
  useEffect(
    () => (isSubmitted ? watch(() => trigger()).unsubscribe : undefined),
    [isSubmitted, trigger, watch],
  );

  return form;
}
