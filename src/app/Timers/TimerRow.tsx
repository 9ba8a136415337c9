import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { SchedulerPermission } from '@appTypes/Device';
import type { Timer } from '@appTypes/Timer';
import AppText from '@components/AppText';
import Chip from '@components/Chip';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import { showToast } from '@components/Toasts';
import Toggle from '@components/Toggle';
import Touchable from '@components/Touchable';
import { findNextOccurrence } from '@services/timers/Occurrences';
import {
  formatCountdown,
  formatOtherClockTime,
  formatRepeat,
  formatTimeOfDay,
  getTimerName,
} from '@services/timers/TimerLabels';
import { SPACING } from '@utils/Theme';

import { MISSING_PERMISSION_LABELS } from './PermissionLabels';
import { useTimerSaver } from '@components/hooks/useTimerSaver';

const ACTION_LABELS = { notify: 'Notify only', notifyAuto: 'Opens in Auto' };

interface TimerRowProps {
  timer: Timer;
  missingPermission: SchedulerPermission | null;
  now: Date;
}

export default function TimerRow({
  timer,
  missingPermission,
  now,
}: TimerRowProps) {
  const navigation = useNavigation();
  const saveTimer = useTimerSaver();
  const next = findNextOccurrence(timer, now);
  const isOn = timer.enabled && next !== undefined;
  const tone = isOn ? 'primary' : 'quiet';

  function openEditor() {
    navigation.navigate('TimerEdit', { timerId: timer.id });
  }

  function setEnabled(enabled: boolean) {
    if (next) {
      saveTimer({ ...timer, enabled });
    } else {
      showToast('error', 'This timer’s time has passed. Choose a new one.');
      openEditor();
    }
  }

  return (
    <Row style={[layout.card, styles.card]}>
      <Touchable onPress={openEditor} style={styles.details}>
        <Row style={[layout.wrap, styles.times]}>
          <AppText variant="display" tone={tone}>
            {formatTimeOfDay(timer)}
          </AppText>
          {next && (
            <AppText variant="caption" tone="quiet">
              {formatOtherClockTime(next.broadcastAt, timer.clock)}
            </AppText>
          )}
        </Row>
        <AppText variant="heading" tone={tone} numberOfLines={2}>
          {getTimerName(timer)}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {formatRepeat(timer)} · {ACTION_LABELS[timer.action]}
        </AppText>
        {isOn && missingPermission && (
          <Row style={styles.badge}>
            <Chip
              tone="caution"
              label={MISSING_PERMISSION_LABELS[missingPermission].badge}
            />
          </Row>
        )}
        {isOn && !missingPermission && (
          <AppText variant="label" tone="accent">
            Notifies {formatCountdown(next.fireAt, now)}
          </AppText>
        )}
      </Touchable>
      <Toggle
        label={`${getTimerName(timer)} at ${formatTimeOfDay(timer)}`}
        isOn={isOn}
        onChange={setEnabled}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding belongs to the press target.
  card: { padding: 0, paddingRight: SPACING.L },
  details: {
    flex: 1,
    gap: 3,
    paddingLeft: SPACING.L,
    paddingVertical: SPACING.M,
  },
  times: { alignItems: 'baseline', rowGap: 0 },
  badge: { marginTop: SPACING.XS },
});
