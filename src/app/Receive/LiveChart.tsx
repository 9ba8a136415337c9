import { ChartThreshold } from '@components/BlackAndWhiteControls';
import ChartView from '@components/ChartView';
import { useChartPreview } from '@components/ChartView/useChartPreview';
import type { Chart } from '@services/library/Chart';

interface LiveChartProps {
  chart: Chart;
  autoScroll: boolean;
  onPanStart: () => void;
}

export default function LiveChart({ chart, ...scrollProps }: LiveChartProps) {
  const preview = useChartPreview(chart);
  return (
    <>
      <ChartView chart={chart} preview={preview} fit="width" {...scrollProps} />
      <ChartThreshold chart={chart} preview={preview} />
    </>
  );
}
