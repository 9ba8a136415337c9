import type { Chart } from '@services/library/Chart';
import type { ChartEdit } from '@services/library/LibraryService';

import { reportOutcome } from '../Toasts';
import { useServices } from './useServices';

/** Returns a function that edits `chart` and resolves to whether it succeeded. */
export function useChartEditor(chart: Chart) {
  const { library } = useServices();
  return (edit: ChartEdit) =>
    reportOutcome(library.editChart(chart, edit), {
      failure: 'Couldn’t save the change. Free some space and try again.',
    });
}
