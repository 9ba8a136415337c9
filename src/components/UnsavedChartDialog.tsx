import type { Chart } from '@services/library/Chart';
import { formatCount } from '@utils/Text';

import Dialog from './Dialog';
import { useChartSaver } from './hooks/useChartSaver';
import { useServices } from './hooks/useServices';
import { useStore } from './hooks/useStore';
import { reportOutcome } from './Toasts';

interface UnsavedChartDialogProps {
  chart: Chart;
  onClose: () => void;
  /** Called after Save or Discard. If that failed, the chart stays in memory. */
  onResolved?: () => void;
}

export default function UnsavedChartDialog({
  chart,
  onClose,
  onResolved,
}: UnsavedChartDialogProps) {
  const { library } = useServices();
  const { id, title, lineCount, finishedAt } = useStore(chart);
  const saveChart = useChartSaver(chart);

  function discardChart() {
    return reportOutcome(library.deleteChart(id), {
      failure: 'Couldn’t discard the chart. Try again.',
    });
  }

  async function resolveWith(action: () => Promise<boolean>) {
    onClose();
    await action();
    onResolved?.();
  }

  const subject = `“${title}” (${formatCount(lineCount, 'line')})`;
  return (
    <Dialog
      title="Save this chart?"
      message={
        finishedAt
          ? `${subject} is not saved yet.`
          : `${subject} is still arriving. Changing mode ends it.`
      }
      actions={[
        {
          label: 'Discard',
          variant: 'danger',
          onPress: () => resolveWith(discardChart),
        },
        {
          label: 'Save',
          variant: 'primary',
          onPress: () => resolveWith(saveChart),
        },
      ]}
      onCancel={onClose}
    />
  );
}
