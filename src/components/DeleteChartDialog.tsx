import Dialog from './Dialog';
import { useServices } from './hooks/useServices';
import { reportOutcome } from './Toasts';

interface DeleteChartDialogProps {
  chartId: string;
  title: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export default function DeleteChartDialog({
  chartId,
  title,
  onClose,
  onDeleted,
}: DeleteChartDialogProps) {
  const { library, reception, recorder } = useServices();
  const isArriving = recorder.arrivingChart?.state.id === chartId;

  async function deleteChart() {
    onClose();
    if (isArriving) {
      await reception.stopSession();
    }
    const isDeleted = await reportOutcome(library.deleteChart(chartId), {
      success: 'Chart deleted',
      failure: 'Couldn’t delete the chart. Try again.',
    });
    if (isDeleted) {
      onDeleted?.();
    }
  }

  return (
    <Dialog
      title="Delete this chart?"
      message={
        isArriving
          ? `“${title}” is still arriving. Reception will stop.`
          : `“${title}” will be gone for good.`
      }
      actions={[{ label: 'Delete', variant: 'danger', onPress: deleteChart }]}
      onCancel={onClose}
    />
  );
}
