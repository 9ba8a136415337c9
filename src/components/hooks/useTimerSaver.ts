import type { Timer } from '@appTypes/Timer';
import { useServices } from './useServices';
import { showToast } from '../Toasts';
import { NotificationLimitError } from '@services/timers/TimerService';

function describeFailure(error: unknown): string {
  return error instanceof NotificationLimitError
    ? `Too many timers: they need ${error.requiredCount} scheduled notifications and this phone holds ${error.maxPendingCount}. Switch one off first.`
    : 'Couldn’t save the timer. Try again.';
}

/** The returned function reports a failure, and resolves to whether it saved. */
export function useTimerSaver() {
  const { timers } = useServices();
  return async (timer: Timer): Promise<boolean> => {
    try {
      await timers.saveTimer(timer);
      return true;
    } catch (error) {
      showToast('error', describeFailure(error));
      return false;
    }
  };
}
