import { ActivityIndicator } from 'react-native';

import type { ScreenProps } from '@appTypes/Navigation';
import type { Timer } from '@appTypes/Timer';
import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import { useServices } from '@components/hooks/useServices';
import { useStore } from '@components/hooks/useStore';
import { layout } from '@components/Layout';
import Screen from '@components/Screen';
import ScrollContent from '@components/ScrollContent';
import { getBroadcastTime } from '@services/timers/Occurrences';
import { formatLocalTime } from '@utils/Dates';
import { TONES } from '@utils/Theme';

import Footer from '@components/Footer';
import TimerBanners from './TimerBanners';
import TimerRow from './TimerRow';
import { useCurrentTime } from '@components/hooks/useCurrentTime';

/** Unlike the next fire time, this order does not move a row when it is switched. */
function sortByLocalTime(timers: Timer[], now: Date): Timer[] {
  function getSortKey(timer: Timer) {
    return formatLocalTime(getBroadcastTime(timer, now));
  }
  return [...timers].sort((first, second) =>
    getSortKey(first) + first.id < getSortKey(second) + second.id ? -1 : 1,
  );
}

export default function TimersScreen({ navigation }: ScreenProps<'Timers'>) {
  const { timers, damagedIds, missingPermission, isLoaded, hasFailed } =
    useStore(useServices().timers);
  const now = useCurrentTime();

  function addTimer() {
    navigation.navigate('TimerEdit', {});
  }

  if (
    isLoaded &&
    timers.length === 0 &&
    damagedIds.length === 0 &&
    !hasFailed
  ) {
    return (
      <Screen title="Timers">
        <EmptyState
          icon="timer"
          title="No timers yet"
          message="A timer alerts you before a scheduled broadcast. One tap then starts listening."
        >
          <Button label="Add timer" variant="primary" onPress={addTimer} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Timers">
      <ScrollContent>
        <TimerBanners />
        {!isLoaded && !hasFailed && (
          <ActivityIndicator aria-label="Loading timers" color={TONES.accent} />
        )}
        {sortByLocalTime(timers, now).map(timer => (
          <TimerRow
            key={timer.id}
            timer={timer}
            missingPermission={missingPermission}
            now={now}
          />
        ))}
      </ScrollContent>
      <Footer>
        <Button
          label="Add timer"
          variant="primary"
          onPress={addTimer}
          style={layout.fill}
        />
      </Footer>
    </Screen>
  );
}
