import { useState } from 'react';

import type { ReceiveMode } from '@appTypes/FaxImage';
import { MODE_LABELS } from '@components/ChartLabels';
import { useServices } from '@components/hooks/useServices';
import { useStoreValue } from '@components/hooks/useStore';
import SegmentedControl from '@components/SegmentedControl';
import UnsavedChartDialog from '@components/UnsavedChartDialog';
import type { Chart } from '@services/library/Chart';

const MODE_OPTIONS = [
  { value: 'manual', label: MODE_LABELS.manual },
  { value: 'auto', label: MODE_LABELS.auto },
] as const;

export default function ModeSwitch() {
  const { reception, recorder, settings } = useServices();
  const mode = useStoreValue(settings, state => state.mode);
  const [pending, setPending] = useState<{
    mode: ReceiveMode;
    chart: Chart;
  } | null>(null);

  function requestMode(requestedMode: ReceiveMode) {
    const chart = recorder.arrivingChart;
    if (chart && chart.state.lineCount > 0) {
      setPending({ mode: requestedMode, chart });
    } else {
      reception.changeMode(requestedMode);
    }
  }

  return (
    <>
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={requestMode}
      />
      {pending && (
        <UnsavedChartDialog
          chart={pending.chart}
          onClose={() => setPending(null)}
          onResolved={() => reception.changeMode(pending.mode)}
        />
      )}
    </>
  );
}
