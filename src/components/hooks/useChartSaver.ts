import type { Chart } from '@services/library/Chart';

import { reportOutcome } from '../Toasts';
import { useServices } from './useServices';

export const SAVED_MESSAGE = 'Chart saved to History';

/** Returns a function that saves `chart` and resolves to whether it succeeded. */
export function useChartSaver(chart: Chart) {
  const { library } = useServices();
  return () =>
    reportOutcome(library.saveChart(chart), {
      success: SAVED_MESSAGE,
      failure: 'Couldn’t save the chart. Free some space and try again.',
    });
}
