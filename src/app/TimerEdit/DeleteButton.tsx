import { useState } from 'react';

import type { Timer } from '@appTypes/Timer';
import Dialog from '@components/Dialog';
import { useServices } from '@components/hooks/useServices';
import IconButton from '@components/IconButton';
import { reportOutcome } from '@components/Toasts';
import { formatTimeOfDay, getTimerName } from '@services/timers/TimerLabels';

interface DeleteButtonProps {
  timer: Timer;
  onDeleted: () => void;
}

export default function DeleteButton({ timer, onDeleted }: DeleteButtonProps) {
  const { timers } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteTimer() {
    setIsConfirming(false);
    const isDeleted = await reportOutcome(timers.deleteTimer(timer.id), {
      success: 'Timer deleted',
      failure: 'Couldn’t delete the timer. Try again.',
    });
    if (isDeleted) {
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="delete"
        label="Delete timer"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete this timer?"
          message={`“${getTimerName(timer)}” at ${formatTimeOfDay(timer)} will be gone for good.`}
          actions={[
            { label: 'Delete', variant: 'danger', onPress: deleteTimer },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
