import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import { findNextOccurrence } from '@services/timers/Occurrences';
import { timerFormSchema } from '@services/timers/TimerForm';
import { formatCountdown, formatFireTime } from '@services/timers/TimerLabels';
import { SPACING } from '@utils/Theme';

import { useCurrentTime } from '@components/hooks/useCurrentTime';
import type { TimerFormProps } from './useTimerForm';

/** Says when the timer would fire, or points to an error that may be off screen. */
export default function NextNotification({ control }: TimerFormProps) {
  const now = useCurrentTime();
  const { errors } = useFormState({ control });
  const { data: settings } = timerFormSchema.safeParse(useWatch({ control }));
  const next = settings && findNextOccurrence(settings, now);

  return (
    <View style={styles.summary}>
      {next && (
        <>
          <AppText variant="label" tone="accent" isCompact>
            Notifies {formatCountdown(next.fireAt, now)}
          </AppText>
          <AppText variant="caption" tone="quiet" isCompact>
            {formatFireTime(next.fireAt)}
          </AppText>
        </>
      )}
      {!next && Object.keys(errors).length > 0 && (
        <AppText variant="label" tone="danger" isCompact>
          Not saved. See above.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: SPACING.XS },
});
