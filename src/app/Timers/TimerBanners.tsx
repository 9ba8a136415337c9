import Banner from '@components/Banner';
import Button from '@components/Button';
import { useServices } from '@components/hooks/useServices';
import { useStore } from '@components/hooks/useStore';
import { reportOutcome } from '@components/Toasts';
import { formatCount } from '@utils/Text';

import { MISSING_PERMISSION_LABELS } from './PermissionLabels';

/** Everything that would make a timer miss its broadcast, each with its remedy. */
export default function TimerBanners() {
  const service = useServices().timers;
  const { timers, damagedIds, missingPermission, hasFailed } =
    useStore(service);

  function deleteDamagedTimers() {
    reportOutcome(Promise.all(damagedIds.map(id => service.deleteTimer(id))), {
      failure: 'Couldn’t remove it. Try again.',
    });
  }

  return (
    <>
      {missingPermission && timers.some(timer => timer.enabled) && (
        <Banner
          title="Timers can’t alert you"
          message={MISSING_PERMISSION_LABELS[missingPermission].remedy}
        >
          <Button
            label="Open settings"
            variant="link"
            onPress={() =>
              reportOutcome(service.openSystemSettings(missingPermission), {
                failure: 'Couldn’t open the phone’s settings.',
              })
            }
          />
        </Banner>
      )}
      {hasFailed && (
        <Banner tone="danger" title="Couldn’t schedule your timers">
          <Button
            label="Try again"
            variant="link"
            onPress={() => service.reconcileTimers()}
          />
        </Banner>
      )}
      {damagedIds.length > 0 && (
        <Banner
          title={`${formatCount(damagedIds.length, 'timer')} couldn’t be read`}
          message="Add what is missing again."
        >
          <Button label="Remove" variant="link" onPress={deleteDamagedTimers} />
        </Banner>
      )}
    </>
  );
}
